import { useEffect, useRef, type ReactNode } from 'react';
import { useSyncStatus } from '../data';
import { useToast } from '../design-system';
import { useI18n } from '../i18n';

/** Announces a new rejection on any screen: the tabs' notice may be covered or scrolled away. */
export function RejectedEditToast(): ReactNode {
  const { t } = useI18n();
  const showToast = useToast();
  const rejectedCount = useSyncStatus().rejectedEdits.length;
  const previousCountRef = useRef(rejectedCount);

  useEffect(() => {
    if (rejectedCount > previousCountRef.current) showToast(t('sync.rejected.toast'), 'error');
    previousCountRef.current = rejectedCount;
  }, [rejectedCount, showToast, t]);

  return null;
}
