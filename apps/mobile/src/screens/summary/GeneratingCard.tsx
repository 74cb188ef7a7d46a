import type { ReactNode } from 'react';
import { Card, IconTile, Skeleton, Text, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';

const LINE_WIDTHS = ['45%', '100%', '94%', '97%', '62%'] as const;

/** `hasSkeleton` is false while an earlier summary stays readable beneath the card. */
export function GeneratingCard({ hasSkeleton }: { hasSkeleton: boolean }): ReactNode {
  const { t } = useI18n();
  return (
    <Card gap="5">
      <XStack accessible role="status" aria-live="polite" gap="3">
        <IconTile icon="sparkles-outline" />
        <YStack flex={1} gap={2}>
          <Text variant="heading">{t('summary.generating.title')}</Text>
          <Text variant="small" color="textSecondary">
            {t('summary.generating.message')}
          </Text>
        </YStack>
      </XStack>
      {hasSkeleton && (
        <YStack gap="3" pb="1">
          {LINE_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} />
          ))}
        </YStack>
      )}
    </Card>
  );
}
