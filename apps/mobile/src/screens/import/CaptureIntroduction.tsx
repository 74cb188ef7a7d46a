import type { ReactNode } from 'react';
import { Footnote, Text, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { ReportIllustration } from './ReportIllustration';

export function CaptureIntroduction({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  const { t } = useI18n();
  return (
    <YStack grow={1} py="4" gap="6" justify="center">
      <ReportIllustration isScanning={false} />
      <YStack px="4" gap="2">
        <Text variant="title" headingLevel={2} text="center">
          {title}
        </Text>
        <Text color="textSecondary" text="center">
          {message}
        </Text>
      </YStack>
      <Footnote icon="lock-closed" text={t('import.privacy')} isCentered />
    </YStack>
  );
}
