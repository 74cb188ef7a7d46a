import type { ReactNode } from 'react';
import { GroupedRow, SectionLabel, Text, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { GroupHeader } from './GroupHeader';
import type { LineControls } from './lineActions';
import { LineRow } from './LineRow';
import { RawText } from './RawText';
import type { ReviewItem } from './reviewItems';

export function ReviewRow({
  item,
  controls,
}: {
  item: ReviewItem;
  controls: LineControls;
}): ReactNode {
  const { t } = useI18n();
  switch (item.type) {
    case 'group':
      return (
        <GroupHeader evaluatedGroup={item.evaluatedGroup} editReview={controls.editor.editReview} />
      );
    case 'line':
      return (
        <GroupedRow {...item.position}>
          <LineRow evaluatedLine={item.evaluatedLine} controls={controls} />
        </GroupedRow>
      );
    case 'omittedTitle':
      return <SectionLabel label={t('review.omitted.title')} isListItem />;
    case 'omittedLine':
      return (
        <GroupedRow {...item.position}>
          <YStack py="3" gap={6}>
            <RawText text={item.omittedLine.rawText} maxLineCount={3} />
            <Text variant="small" color="textSecondary">
              {t(`review.omitted.${item.omittedLine.reason}`)}
            </Text>
          </YStack>
        </GroupedRow>
      );
  }
}
