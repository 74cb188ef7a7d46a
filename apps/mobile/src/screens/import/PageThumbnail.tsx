import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { Card, IconButton, RADII, Text, View, XStack } from '../../design-system';
import { useI18n } from '../../i18n';

const IMAGE_STYLE = { width: '100%', aspectRatio: 0.8 } as const;

interface PageThumbnailProps {
  uri: string;
  page: number;
  onRetake: () => void;
  onRemove: () => void;
}

export function PageThumbnail({ uri, page, onRetake, onRemove }: PageThumbnailProps): ReactNode {
  const { t } = useI18n();
  const label = t('import.capture.page', { page });
  return (
    <Card p={6} pb={0} gap={0}>
      <View rounded={RADII.field} bg="surfaceMuted" overflow="hidden">
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          resizeMode="contain"
          resizeMethod="resize"
          style={IMAGE_STYLE}
        />
      </View>
      {/* The negative margins keep the label on one line at 320 pt. */}
      <XStack mx={-6} items="center">
        <IconButton
          icon="refresh-outline"
          variant="plain"
          label={t('import.capture.retake', { page })}
          onPress={onRetake}
        />
        <Text
          variant="smallStrong"
          align="center"
          aria-hidden
          style={{ flex: 1, marginHorizontal: -6 }}
        >
          {label}
        </Text>
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('import.capture.remove', { page })}
          onPress={onRemove}
        />
      </XStack>
    </Card>
  );
}
