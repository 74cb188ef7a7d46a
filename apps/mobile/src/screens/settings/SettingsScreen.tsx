import type { ReactNode } from 'react';
import { useSignOut } from '../../components/useSignOut';
import { ActionRow, ListGroup, ListRow, SectionLabel, TabScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AiFeaturesRow } from './AiFeaturesRow';
import { AppearanceGroup } from './AppearanceGroup';
import { InformationGroup } from './InformationGroup';
import { ProfileRow } from './ProfileRow';

export function SettingsScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const requestSignOut = useSignOut();

  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <ListGroup>
        <ProfileRow />
      </ListGroup>
      <SectionLabel label={t('settings.appearance')} />
      <AppearanceGroup />
      <SectionLabel label={t('settings.yourData')} />
      <ListGroup>
        <AiFeaturesRow />
        <ListRow
          icon="swap-horizontal-outline"
          title={t('previousApp.title')}
          onPress={() => navigation.navigate('ImportPreviousApp')}
        />
        <ListRow
          icon="download-outline"
          title={t('settings.export.title')}
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
      <InformationGroup />
      <ListGroup>
        <ActionRow icon="log-out-outline" label={t('common.signOut')} onPress={requestSignOut} />
        <ActionRow
          icon="trash-outline"
          label={t('settings.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </TabScreen>
  );
}
