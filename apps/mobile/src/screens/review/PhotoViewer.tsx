import type { ReviewLine } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { IconButton, Text, XStack } from '../../design-system';
import { useI18n } from '../../i18n';
import type { PickedFile } from '../../ports';
import { RawText } from './RawText';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  photos: PickedFile[];
  /** The line to compare, whose page opens first. */
  line: ReviewLine | null;
}

export function PhotoViewer({ photos, line }: PhotoViewerProps): ReactNode {
  const { t } = useI18n();
  const [page, setPage] = useState(line?.pageNumber ?? 1);
  const photo = photos[page - 1];
  const pageLabel = t('review.photo.page', { page, total: photos.length });
  return (
    <>
      {line && <RawText text={line.rawText} maxLineCount={2} />}
      {photo && <ZoomableImage key={photo.uri} uri={photo.uri} label={pageLabel} />}
      {photos.length > 1 && (
        <XStack items="center">
          <IconButton
            icon="chevron-back"
            label={t('review.photo.previous')}
            isDisabled={page === 1}
            onPress={() => setPage(page - 1)}
          />
          <Text variant="bodyStrong" align="center" aria-live="polite" style={{ flex: 1 }}>
            {pageLabel}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('review.photo.next')}
            isDisabled={page === photos.length}
            onPress={() => setPage(page + 1)}
          />
        </XStack>
      )}
    </>
  );
}
