import type { ReactNode } from 'react';
import { useI18n } from '../../i18n';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'autoFocus'>;

/** `label` is also the placeholder. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useI18n();
  const clearAction = {
    icon: 'close-circle',
    label: t('common.field.clearSearch'),
    onPress: () => props.onChangeText(''),
  } as const;
  return (
    <TextField
      {...props}
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
      icon="search"
      action={props.value === '' ? undefined : clearAction}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
