import { Fragment, type ReactNode } from 'react';
import {
  IconTile,
  ListGroup,
  SectionLabel,
  StackScreen,
  Text,
  XStack,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';

const SECTIONS = [
  {
    section: 'stored',
    topics: [
      { topic: 'account', icon: 'server-outline' },
      { topic: 'device', icon: 'phone-portrait-outline' },
      { topic: 'logs', icon: 'reader-outline' },
    ],
  },
  {
    section: 'sent',
    topics: [
      { topic: 'edits', icon: 'create-outline' },
      { topic: 'reports', icon: 'scan-outline' },
      { topic: 'summaries', icon: 'sparkles-outline' },
      { topic: 'mail', icon: 'mail-outline' },
      { topic: 'local', icon: 'lock-closed-outline' },
    ],
  },
  {
    section: 'control',
    topics: [
      { topic: 'export', icon: 'download-outline' },
      { topic: 'deletion', icon: 'trash-outline' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <StackScreen title={t('settings.privacy')} isTitleLarge subtitle={t('privacy.promise')}>
      {SECTIONS.map(({ section, topics }) => (
        <Fragment key={section}>
          <SectionLabel label={t(`privacy.${section}`)} />
          <ListGroup>
            {topics.map(({ topic, icon }) => (
              <XStack key={topic} py="4" gap="3" items="flex-start">
                <IconTile icon={icon} />
                <YStack flex={1} gap={2}>
                  <Text variant="heading">{t(`privacy.${topic}.title`)}</Text>
                  <Text color="textSecondary">{t(`privacy.${topic}.text`)}</Text>
                </YStack>
              </XStack>
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </StackScreen>
  );
}
