import type { ReactNode } from 'react';
import { Footnote, IconTile, Text, View, YStack, type IconName } from '../../design-system';
import { useI18n } from '../../i18n';
import { ReportIllustration } from './ReportIllustration';

interface CaptureIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

export function CaptureIntroduction({ icon, title, message }: CaptureIntroductionProps): ReactNode {
  const { t } = useI18n();
  return (
    <YStack grow={1} py="4" gap="6" justify="center">
      <View self="center">
        <ReportIllustration isScanning={false} />
        <View position="absolute" r={-20} b={-10}>
          <IconTile icon={icon} tone="solid" size={60} />
        </View>
      </View>
      <YStack px="4" gap="2">
        <Text variant="title" headingLevel={2} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </YStack>
      <Footnote icon="lock-closed" text={t('import.privacy')} isCentered />
    </YStack>
  );
}
