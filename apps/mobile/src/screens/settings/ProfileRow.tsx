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

  const title = t('settings.profile.title');
  const ageYears = Math.floor(getAgeYears(birthDate, today));
  const details = [t(`common.sex.${sex}`), t('common.yearCount', { count: ageYears })];
  return (
    <ListRow
      icon="person-outline"
      title={title}
      subtitle={details.join(' · ')}
      accessibilityLabel={[title, ...details].join(', ')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
