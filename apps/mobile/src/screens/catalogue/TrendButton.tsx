import type { ReactNode } from 'react';
import { useEvaluatedRecord } from '../../data';
import { IconButton } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Shown only for a value that the user has measured. */
export function TrendButton({ labValueId }: { labValueId: string }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  if (!useEvaluatedRecord().histories.has(labValueId)) return null;
  return (
    <IconButton
      icon="trending-up"
      label={t('catalogue.openTrend')}
      // Trend links to this screen too, and `pop` keeps the two from stacking up.
      onPress={() => navigation.navigate('Trend', { labValueId }, { pop: true })}
    />
  );
}
