import { setGroupDate, updateGroup } from '@venula/domain';
import type { ReactNode } from 'react';
import { useDateTitle } from '../../components/useDateTitle';
import { useProfile, useToday } from '../../data';
import {
  DatePicker,
  Icon,
  MIN_TOUCH_SIZE,
  Text,
  Touchable,
  useLayout,
  View,
  XStack,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { GroupNotes, type GroupProps } from './GroupNotes';

export function GroupHeader({ evaluatedGroup, editReview }: GroupProps): ReactNode {
  const { t } = useI18n();
  const formatDateTitle = useDateTitle();
  const { isTextLarge } = useLayout();
  const today = useToday();
  const { birthDate } = useProfile();
  const { group, includedCount } = evaluatedGroup;
  const { key, date, isSkipped, lines } = group;
  const title = date === null ? t('review.group.noDate') : formatDateTitle(date);

  function describeSelection(): string {
    if (isSkipped) return t('review.group.skipped');
    if (lines.length === 0) return t('review.group.noValues');
    return t('review.group.selection', { selected: includedCount, total: lines.length });
  }

  return (
    <YStack pt="3" pb="2" gap="2">
      <XStack pr="1" gap="1" items="center">
        <Touchable
          role="checkbox"
          aria-checked={!isSkipped}
          aria-label={t('review.group.include', { date: title })}
          onPress={() =>
            editReview((review) => updateGroup(review, key, { isSkipped: !isSkipped }))
          }
        >
          <View width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} pl="4" justify="center">
            <Icon
              name={isSkipped ? 'square-outline' : 'checkbox'}
              size={23}
              color={isSkipped ? 'textTertiary' : 'accent'}
            />
          </View>
        </Touchable>
        <XStack flex={1} columnGap="3" items="center" flexWrap="wrap">
          <YStack grow={1} flexBasis={isTextLarge ? '100%' : 0}>
            <Text variant="subtitle" headingLevel={2}>
              {title}
            </Text>
            <Text variant="small" color="textSecondary">
              {describeSelection()}
            </Text>
          </YStack>
          <DatePicker
            label={
              date === null
                ? t('review.group.chooseDate')
                : t('review.group.editDateLabel', { date: title })
            }
            value={date}
            minDate={birthDate ?? undefined}
            maxDate={today}
            onChange={(chosenDate) => editReview((review) => setGroupDate(review, key, chosenDate))}
          >
            <View minH={MIN_TOUCH_SIZE} justify="center">
              <Text variant="bodyStrong" color="accent">
                {t(date === null ? 'review.group.chooseDate' : 'review.group.editDate')}
              </Text>
            </View>
          </DatePicker>
        </XStack>
      </XStack>
      {!isSkipped && <GroupNotes evaluatedGroup={evaluatedGroup} editReview={editReview} />}
    </YStack>
  );
}
