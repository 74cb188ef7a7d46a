import {
  summarizeReview,
  type DrawSource,
  type EvaluatedLine,
  type ExtractedReport,
  type Review,
} from '@venula/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { IconButton, Sheet, StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import type { PickedFile } from '../../ports';
import type { LineSheetName } from './lineActions';
import { LineSheets } from './LineSheets';
import { PhotoViewer } from './PhotoViewer';
import { ReviewFooter } from './ReviewFooter';
import { listReviewItems } from './reviewItems';
import { ReviewNotices } from './ReviewNotices';
import { ReviewRow } from './ReviewRow';
import { useReview } from './useReview';
import { useReviewExit } from './useReviewExit';
import { useSubmission } from './useSubmission';

export interface ReviewSession extends Pick<ExtractedReport, 'omittedLines' | 'unreadPageNumbers'> {
  initialReview: Review;
  source: DrawSource;
  /** The user's pictures, one for each page. */
  photos: PickedFile[];
}

/** The last step of every import. It fills the screen of the import that it ends. */
export function ImportReview({ session }: { session: ReviewSession }): ReactNode {
  const { initialReview, source, photos, omittedLines, unreadPageNumbers } = session;
  const { t } = useI18n();
  const submission = useSubmission(source);
  const editor = useReview(initialReview, submission.sentReview);
  useReviewExit(submission);
  const [isFiltered, setIsFiltered] = useState(false);
  const [openSheetName, setOpenSheetName] = useState<LineSheetName | null>(null);
  const [sheetLine, setSheetLine] = useState<EvaluatedLine | null>(null);

  const { evaluatedReview } = editor;
  const summary = useMemo(() => summarizeReview(evaluatedReview), [evaluatedReview]);
  const items = useMemo(
    () => listReviewItems(evaluatedReview.groups, omittedLines, isFiltered),
    [evaluatedReview, omittedLines, isFiltered],
  );

  function openSheet(name: LineSheetName, evaluatedLine: EvaluatedLine | null): void {
    setSheetLine(evaluatedLine);
    setOpenSheetName(name);
  }
  const closeSheet = (): void => setOpenSheetName(null);
  const controls = { editor, hasPhotos: photos.length > 0, openSheet };

  return (
    <>
      <StackScreen
        title={t('review.title')}
        actions={
          controls.hasPhotos && (
            <IconButton
              icon="image-outline"
              label={t('review.photo.open')}
              onPress={() => openSheet('photo', null)}
            />
          )
        }
        list={{
          data: items,
          keyExtractor: (item) => item.key,
          getItemType: (item) => item.type,
          renderItem: ({ item }) => <ReviewRow item={item} controls={controls} />,
        }}
        footer={
          <ReviewFooter
            summary={summary}
            submission={submission}
            onConfirm={() => void submission.submitReview(evaluatedReview)}
          />
        }
      >
        <ReviewNotices
          editor={editor}
          summary={summary}
          omittedLineCount={omittedLines.length}
          unreadPageNumbers={unreadPageNumbers}
          isFiltered={isFiltered}
          onFilterChange={setIsFiltered}
        />
      </StackScreen>
      {sheetLine && (
        <LineSheets
          evaluatedLine={sheetLine}
          openSheetName={openSheetName}
          controls={controls}
          onClose={closeSheet}
        />
      )}
      <Sheet
        isOpen={openSheetName === 'photo'}
        onClose={closeSheet}
        title={t('review.photo.title')}
        isTall
      >
        <PhotoViewer photos={photos} line={sheetLine?.line ?? null} />
      </Sheet>
    </>
  );
}
