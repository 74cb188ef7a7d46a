import { foldText } from '@venula/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { NeedsConnection } from '../../components/NeedsConnection';
import { SubmitButton } from '../../components/SubmitButton';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useAuthActions, useIsOnline } from '../../data';
import {
  Banner,
  Button,
  Card,
  FormTextField,
  StackScreen,
  useToast,
  useZodForm,
} from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AccountContents } from './AccountContents';

const formSchema = z.object({ typedWord: z.string() });

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { deleteAccount } = useAuthActions();
  const form = useZodForm(formSchema, { typedWord: '' });
  const submitForm = useFormSubmit(form, async () => {
    await deleteAccount();
    showToast(t('settings.deletion.done'), 'success');
  });

  const word = t('settings.deletion.word');
  const typedWord = useWatch({ control: form.control, name: 'typedWord' });
  const isConfirmed = foldText(typedWord.trim()) === foldText(word);

  return (
    <StackScreen
      title={t('settings.deletion.title')}
      isTitleLarge
      footer={
        <>
          {!isOnline && <NeedsConnection />}
          <SubmitButton
            label={t('settings.deletion.submit')}
            variant="destructive"
            control={form.control}
            onPress={submitForm}
            isDisabled={!isConfirmed || !isOnline}
          />
        </>
      }
    >
      <Banner variant="warning" message={t('settings.deletion.warning')} />
      <AccountContents />
      <Button
        label={t('settings.deletion.exportFirst')}
        variant="secondary"
        icon="download-outline"
        onPress={() => navigation.navigate('Export')}
      />
      <Card>
        <FormTextField
          control={form.control}
          name="typedWord"
          label={t('settings.deletion.wordLabel', { word })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
    </StackScreen>
  );
}
