import type { LabValue } from '@venula/catalogue';
import type { ReactNode } from 'react';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import { IconTile, ListGroup, Text, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';

function Meaning({ verdict, text }: { verdict: 'low' | 'high'; text: string }): ReactNode {
  const { t } = useI18n();
  return (
    <XStack py="4" gap="3">
      <IconTile {...VERDICT_STYLES[verdict]} />
      <YStack flex={1} gap={2}>
        <Text variant="heading" headingLevel={2}>
          {t(`catalogue.meaning.${verdict}`)}
        </Text>
        <Text color="textSecondary">{text}</Text>
      </YStack>
    </XStack>
  );
}

export function MeaningsCard({ labValue }: { labValue: LabValue }): ReactNode {
  const { language } = useI18n();
  return (
    <ListGroup>
      <Meaning verdict="low" text={labValue.lowMeaning[language]} />
      <Meaning verdict="high" text={labValue.highMeaning[language]} />
    </ListGroup>
  );
}
