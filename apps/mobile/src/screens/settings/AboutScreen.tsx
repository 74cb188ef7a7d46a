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
import { ASSET_LICENCES, LIBRARY_LICENCES } from './licences';

export function AboutScreen(): ReactNode {
  const { t } = useI18n();
  const version = Constants.expoConfig?.version;
  return (
    <StackScreen title={t('settings.about')}>
      <YStack items="center" py="4" gap="2">
        <Logo isLarge />
        <Text color="textSecondary" align="center">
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
      <Card gap="2">
        <CatalogueCredits />
        <Text variant="small" color="textTertiary">
          {t('about.drugs')}
        </Text>
      </Card>
      <SectionLabel label={t('about.assets')} />
      <ListGroup>
        {ASSET_LICENCES.map(({ name, copyright, licence }) => (
          <ListRow key={name} title={name} subtitle={copyright} value={licence} />
        ))}
      </ListGroup>
      <SectionLabel label={t('about.libraries')} />
      <ListGroup>
        {LIBRARY_LICENCES.map(({ licence, names }) => (
          <ListRow
            key={licence}
            title={t('about.licence', { licence })}
            subtitle={names.join('\n')}
          />
        ))}
      </ListGroup>
    </StackScreen>
  );
}
