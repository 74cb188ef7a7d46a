import { findLabValue } from '@venula/catalogue';
import type { ReactNode } from 'react';
import { useErrorMessage } from '../../components/useErrorMessage';
import { useCustomValues, useProfile, useProfileActions } from '../../data';
import { IconButton, useToast } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../ports/ServicesProvider';

export function TrendActions({ labValueId }: { labValueId: string }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { device } = useServices();
  const { setPinned } = useProfileActions();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isPinned = useProfile().pinnedLabValueIds.includes(labValueId);
  const isCustom = useCustomValues().some(({ id }) => id === labValueId);
  if (!isCustom && findLabValue(labValueId) === null) return null;

  async function togglePin(): Promise<void> {
    try {
      await setPinned(labValueId, !isPinned);
      device.playHaptic('selection');
      if (!isPinned) showToast(t('trend.pinned'), 'success');
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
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
        onPress={() => void togglePin()}
      />
      <IconButton
        icon={isCustom ? 'create-outline' : 'information-circle-outline'}
        label={t(isCustom ? 'trend.editCustomValue' : 'trend.about')}
        onPress={openDefinition}
      />
    </>
  );
}
