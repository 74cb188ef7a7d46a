import type { ReactNode } from 'react';
import { Footnote } from '../design-system';
import { useI18n } from '../i18n';

export function Disclaimer(): ReactNode {
  const { t } = useI18n();
  return <Footnote icon="information-circle-outline" text={t('common.disclaimer')} />;
}
