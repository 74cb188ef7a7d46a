import { useEffect, useState, type ReactNode } from 'react';
import { useSyncStatus } from '../data';
import { Chip, View } from '../design-system';
import { useI18n } from '../i18n';

/** An edit that is sent within this time is not announced, so that a save does not shift the screen. */
const PENDING_DELAY_MS = 3000;

/** Returns true once `isActive` has been true for `delayMs` without interruption. */
function useDelayedFlag(isActive: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isActive, delayMs]);
  return isActive && hasElapsed;
}

/** Says that the server is unreachable or that edits are waiting, and otherwise renders nothing. */
export function SyncIndicator(): ReactNode {
  const { t } = useI18n();
  const { isOnline, pendingCount } = useSyncStatus();
  const isDelayed = useDelayedFlag(pendingCount > 0, PENDING_DELAY_MS);
  if (isOnline && !isDelayed) return null;

  const parts = [
    !isOnline && t('sync.offline'),
    pendingCount > 0 && t('sync.pending', { count: pendingCount }),
  ];
  return (
    <View aria-live="polite" items="flex-start">
      <Chip
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        label={parts.filter(Boolean).join(' · ')}
      />
    </View>
  );
}
