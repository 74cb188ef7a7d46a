import { getAgeYears } from '@venula/domain';
import type { ReactNode } from 'react';
import { useProfile, useToday } from '../../data';
import { ListRow } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ProfileRow(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { sex, birthDate } = useProfile();
  const today = useToday();
  if (sex === null || birthDate === null) return null;

  const age = t('common.yearCount', { count: Math.floor(getAgeYears(birthDate, today)) });
  return (
    <ListRow
      icon="person-outline"
      title={t('settings.profile.title')}
      subtitle={`${t(`common.sex.${sex}`)} · ${age}`}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
