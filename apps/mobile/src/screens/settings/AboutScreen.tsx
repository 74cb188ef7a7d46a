import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { CatalogueCredits } from '../../components/CatalogueCredits';
import { Disclaimer } from '../../components/Disclaimer';
import {
  Card,
  ListGroup,
  ListRow,
  Logo,
  SectionLabel,
  StackScreen,
  Text,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { ASSET_LICENCES, LIBRARY_LICENCES, type LicenceGroup } from './licences';

function LicenceList({ groups }: { groups: LicenceGroup[] }): ReactNode {
  const { t } = useI18n();
  return (
    <ListGroup>
      {groups.map(({ licence, names }) => (
        <ListRow
          key={licence}
          title={t('about.licence', { licence })}
          subtitle={names.join('\n')}
        />
      ))}
    </ListGroup>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useI18n();
  const version = Constants.expoConfig?.version;
  return (
    <StackScreen title={t('settings.about')}>
      <YStack items="center" py="4" gap="2">
        <Logo isLarge />
        <Text color="textSecondary" text="center">
          {t('about.purpose')}
        </Text>
        {version !== undefined && (
          <Text variant="small" color="textTertiary">
            {t('about.version', { version })}
          </Text>
        )}
      </YStack>
      <Disclaimer />
      <SectionLabel label={t('about.sources')} />
      <Card>
        <CatalogueCredits />
        <Text variant="small" color="textSecondary">
          {t('about.drugs')}
        </Text>
      </Card>
      <SectionLabel label={t('about.assets')} />
      <LicenceList groups={ASSET_LICENCES} />
      <SectionLabel label={t('about.libraries')} />
      <LicenceList groups={LIBRARY_LICENCES} />
    </StackScreen>
  );
}
