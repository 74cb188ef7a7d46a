import type { ReactNode } from 'react';
import { Footnote } from '../design-system';
import { useI18n } from '../i18n';

/** Goes above a button that is disabled while offline. */
export function NeedsConnection(): ReactNode {
  const { t } = useI18n();
  return <Footnote icon="cloud-offline-outline" text={t('errors.needs_connection')} isCentered />;
}
