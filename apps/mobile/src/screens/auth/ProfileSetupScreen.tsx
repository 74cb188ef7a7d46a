import type { ReactNode } from 'react';
import { ProfileFields } from '../../components/ProfileFields';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useLanguagePicker } from '../../components/useLanguagePicker';
import { useProfileForm } from '../../components/useProfileForm';
import { useSignOut } from '../../components/useSignOut';
import { useProfileActions } from '../../data';
import { Button, Card, Footnote, SelectField } from '../../design-system';
import { useI18n } from '../../i18n';
import { AuthFormScreen } from './AuthFormScreen';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useI18n();
  const { updateProfile } = useProfileActions();
  const requestSignOut = useSignOut();
  const languagePicker = useLanguagePicker();
  const form = useProfileForm();
  const submitForm = useFormSubmit(form, updateProfile);

  return (
    <AuthFormScreen
      title={t('auth.profile.title')}
      subtitle={t('auth.profile.reason')}
      actions={
        <Button
          label={t('common.signOut')}
          variant="secondary"
          isCompact
          onPress={requestSignOut}
        />
      }
      submitLabel={t('common.continue')}
      control={form.control}
      onSubmit={submitForm}
    >
      <Card>
        <ProfileFields control={form.control} />
        <SelectField {...languagePicker} />
      </Card>
      <Footnote icon="information-circle-outline" text={t('auth.profile.changeLater')} />
    </AuthFormScreen>
  );
}
