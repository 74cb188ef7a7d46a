import type { ReactNode } from 'react';
import { getCategoryIcon } from '../../components/categoryIcons';
import { useCustomValues } from '../../data';
import { ListGroup, ListRow, SCREEN_GAP, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CategoryGrid } from './CategoryGrid';

/** What the catalogue shows while nothing is searched. */
export function CatalogueOverview(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const customValueCount = useCustomValues().length;
  const title = t('catalogue.custom.title');
  const countText = t('common.valueCount', { count: customValueCount });
  return (
    <YStack gap={SCREEN_GAP}>
      {customValueCount > 0 && (
        <ListGroup>
          <ListRow
            icon={getCategoryIcon(null)}
            title={title}
            subtitle={countText}
            accessibilityLabel={`${title}, ${countText}`}
            onPress={() => navigation.navigate('Category', { categoryId: null })}
          />
        </ListGroup>
      )}
      <CategoryGrid />
    </YStack>
  );
}
