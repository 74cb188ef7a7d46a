import { findLabValue } from '@venula/catalogue';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../components/useErrorToast';
import { useSuccessToast } from '../../components/useSuccessToast';
import { useCustomValues, useProfile, useProfileActions } from '../../data';
import { IconButton } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function TrendActions({ labValueId }: { labValueId: string }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { setPinned } = useProfileActions();
  const showSuccess = useSuccessToast();
  const showError = useErrorToast();
  const isPinned = useProfile().pinnedLabValueIds.includes(labValueId);
  const isCustom = useCustomValues().some(({ id }) => id === labValueId);
  if (!isCustom && findLabValue(labValueId) === null) return null;

  async function togglePin(): Promise<void> {
    await setPinned(labValueId, !isPinned);
    if (!isPinned) showSuccess(t('trend.pinned'));
  }

  function openDefinition(): void {
    if (isCustom) navigation.navigate('CustomValueEditor', { customValueId: labValueId });
    else navigation.navigate('LabValue', { labValueId });
  }

  return (
    <>
      <IconButton
        icon={isPinned ? 'bookmark' : 'bookmark-outline'}
        label={t(isPinned ? 'trend.unpin' : 'trend.pin')}
        onPress={() => void togglePin().catch(showError)}
      />
      <IconButton
        icon={isCustom ? 'create-outline' : 'information-circle-outline'}
        label={t(isCustom ? 'trend.editCustomValue' : 'trend.about')}
        onPress={openDefinition}
      />
    </>
  );
}
