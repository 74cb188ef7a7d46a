import type { ReactNode } from 'react';
import { getCategoryIcon } from '../../components/categoryIcons';
import { Disclaimer } from '../../components/Disclaimer';
import { findLabValueOptions } from '../../components/labValueOptions';
import { useCustomValues } from '../../data';
import { EmptyState, GroupedRow, StackScreen, View } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AddCustomValueButton } from './AddCustomValueButton';
import { getCategoryName } from './getCategoryName';
import { LabValueRow } from './LabValueRow';

export function CategoryScreen({ route }: ScreenProps<'Category'>): ReactNode {
  const { categoryId } = route.params;
  const { t, language } = useI18n();
  const options = findLabValueOptions('', useCustomValues(), language).filter(
    (option) => option.categoryId === categoryId,
  );

  return (
    <StackScreen
      title={
        categoryId === null ? t('catalogue.custom.title') : getCategoryName(categoryId, language)
      }
      subtitle={t('common.valueCount', { count: options.length })}
      isTitleLarge
      actions={categoryId === null && <AddCustomValueButton />}
      list={{
        data: options,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === options.length - 1}>
            <LabValueRow option={item} />
          </GroupedRow>
        ),
        ListEmptyComponent: (
          <EmptyState
            icon={getCategoryIcon(null)}
            title={t('catalogue.custom.emptyTitle')}
            message={t('catalogue.custom.emptyMessage')}
          />
        ),
        ListFooterComponent: (
          <View pt="4">
            <Disclaimer />
          </View>
        ),
      }}
    >
      <View height={2} />
    </StackScreen>
  );
}
