import { categories, labValues, type Category } from '@venula/catalogue';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { getCategoryIcon } from '../../components/categoryIcons';
import {
  Card,
  IconTile,
  SCREEN_GAP,
  Text,
  Touchable,
  View,
  XStack,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Each breakpoint leaves a tile 158 pt, which its longest word, "Spurenelemente", needs. */
const BREAKPOINTS = [
  { minWindowWidth: 810, tileWidth: '25%' },
  { minWindowWidth: 700, tileWidth: '33.33%' },
  { minWindowWidth: 360, tileWidth: '50%' },
] as const;

const TILE_PADDING = 14;
const TILE_STYLE = { flexGrow: 1 };

function CategoryTile({ category, isRow }: { category: Category; isRow: boolean }): ReactNode {
  const { t, language } = useI18n();
  const navigation = useAppNavigation();
  const name = category.names[language];
  const count = labValues.filter(({ categoryId }) => categoryId === category.id).length;
  const countText = t('common.valueCount', { count });
  return (
    <Touchable
      aria-label={`${name}, ${countText}`}
      onPress={() => navigation.navigate('Category', { categoryId: category.id })}
      style={TILE_STYLE}
    >
      <Card
        grow={1}
        p={TILE_PADDING}
        flexDirection={isRow ? 'row' : 'column'}
        items={isRow ? 'center' : 'stretch'}
      >
        <IconTile icon={getCategoryIcon(category.id)} />
        <YStack shrink={1} gap={1}>
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="textSecondary">
            {countText}
          </Text>
        </YStack>
      </Card>
    </Touchable>
  );
}

/** Has fewer columns as the window narrows or the text grows, down to a list. */
export function CategoryGrid(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const breakpoint = BREAKPOINTS.find(({ minWindowWidth }) => width / fontScale >= minWindowWidth);
  return (
    <XStack flexWrap="wrap" m={-SCREEN_GAP / 2}>
      {categories.map((category) => (
        <View key={category.id} width={breakpoint?.tileWidth ?? '100%'} p={SCREEN_GAP / 2}>
          <CategoryTile category={category} isRow={breakpoint === undefined} />
        </View>
      ))}
    </XStack>
  );
}
