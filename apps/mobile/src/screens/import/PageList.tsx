import { IMPORT_LIMITS } from '@venula/domain';
import type { ReactNode } from 'react';
import {
  ActionRow,
  Footnote,
  ListGroup,
  SCREEN_GAP,
  Text,
  View,
  XStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { PageThumbnail } from './PageThumbnail';
import type { ReportFiles } from './useReportFiles';

const CELL_PADDING = SCREEN_GAP / 2;

export function PageList({ files }: { files: ReportFiles }): ReactNode {
  const { t } = useI18n();
  const limit = IMPORT_LIMITS.maxOcrPageCount;
  return (
    <>
      <Text color="textSecondary" style={{ paddingHorizontal: 4 }}>
        {t('import.capture.hint')}
      </Text>
      <XStack flexWrap="wrap" m={-CELL_PADDING}>
        {files.photos.map((photo, index) => (
          <View key={photo.uri} width="50%" p={CELL_PADDING}>
            <PageThumbnail
              uri={photo.uri}
              page={index + 1}
              onRetake={() => files.retakePhoto(photo)}
              onRemove={() => files.removePhoto(photo)}
            />
          </View>
        ))}
      </XStack>
      {files.photos.length < limit ? (
        <ListGroup>
          <ActionRow
            icon="camera-outline"
            label={t('import.capture.addPage')}
            onPress={files.takePhoto}
          />
          <ActionRow
            icon="images-outline"
            label={t('import.capture.pickPhotos')}
            onPress={files.pickPhotos}
          />
        </ListGroup>
      ) : (
        <Footnote icon="information-circle-outline" text={t('import.capture.limit', { limit })} />
      )}
    </>
  );
}
