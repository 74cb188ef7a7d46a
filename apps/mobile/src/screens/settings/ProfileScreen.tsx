import type { ReactNode } from 'react';
import { ProfileFields } from '../../components/ProfileFields';
import { SubmitButton } from '../../components/SubmitButton';
import { useDiscardPrompt } from '../../components/useDiscardPrompt';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useProfileForm, type ProfileValues } from '../../components/useProfileForm';
import { useSuccessToast } from '../../components/useSuccessToast';
import { useProfile, useProfileActions } from '../../data';
import { Card, Footnote, ListGroup, ListRow, SectionLabel, StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useI18n();
  const showSuccess = useSuccessToast();
  const { email, isEmailVerified } = useProfile();
  const { updateProfile } = useProfileActions();
  const form = useProfileForm();
  const { isDirty, dirtyFields } = form.formState;
  const { skipPrompt } = useDiscardPrompt(isDirty);

  async function saveProfile({ birthDate, sex }: ProfileValues): Promise<void> {
    // An unchanged field is left out, so that it cannot undo an edit from another device.
    await updateProfile({
      ...(dirtyFields.birthDate && { birthDate }),
      ...(dirtyFields.sex && { sex }),
    });
    showSuccess(t('common.saved'));
    skipPrompt();
    navigation.goBack();
  }

  const submitForm = useFormSubmit(form, saveProfile);

  return (
    <StackScreen
      title={t('settings.profile.title')}
      isTitleLarge
      footer={
        <SubmitButton
          label={t('common.save')}
          control={form.control}
          onPress={submitForm}
          isDisabled={!isDirty}
        />
      }
    >
      <Card>
        <ProfileFields control={form.control} />
      </Card>
      <Footnote icon="information-circle-outline" text={t('settings.profile.effect')} />
      <SectionLabel label={t('auth.email')} />
      <ListGroup>
        {isEmailVerified ? (
          <ListRow icon="mail-outline" title={email} subtitle={t('settings.profile.confirmed')} />
        ) : (
          <ListRow
            icon="mail-unread-outline"
            iconTone="warning"
            title={email}
            subtitle={t('settings.profile.unconfirmed')}
            onPress={() => navigation.navigate('EmailVerification')}
          />
        )}
      </ListGroup>
    </StackScreen>
  );
}
