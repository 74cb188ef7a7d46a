import { labValues } from '@venula/catalogue';
import type { ComponentProps, ReactNode } from 'react';
import { CatalogueCredits } from '../../components/CatalogueCredits';
import { Disclaimer } from '../../components/Disclaimer';
import type { LabValueOption } from '../../components/labValueOptions';
import { useLabValueSearch } from '../../components/useLabValueSearch';
import { useOptionalProfile } from '../../data';
import {
  Button,
  EmptyState,
  GroupedRow,
  SearchField,
  View,
  YStack,
  type TabScreen,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CatalogueOverview } from './CatalogueOverview';
import { LabValueRow } from './LabValueRow';

type CatalogueContent = Pick<ComponentProps<typeof TabScreen<LabValueOption>>, 'list' | 'children'>;

function NoMatch({ query }: { query: string }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isSignedIn = useOptionalProfile() !== null;
  return (
    <EmptyState
      icon="search"
      title={t('catalogue.noMatch.title')}
      message={t('catalogue.noMatch.message', { query })}
    >
      {isSignedIn && (
        <Button
          label={t('catalogue.noMatch.add')}
          variant="secondary"
          onPress={() => navigation.navigate('CustomValueEditor', { initialName: query })}
        />
      )}
    </EmptyState>
  );
}

/** The search field and the list that the Catalogue tab and the visitor's catalogue share. */
export function useCatalogueContent(): CatalogueContent {
  const { t } = useI18n();
  const { query, setQuery, appliedQuery, options } = useLabValueSearch();
  const isSearching = appliedQuery !== '';
  const matches = isSearching ? options : [];

  return {
    children: (
      <View pb="3">
        <SearchField
          label={t('catalogue.search', { count: labValues.length })}
          value={query}
          onChangeText={setQuery}
        />
      </View>
    ),
    list: {
      data: matches,
      keyExtractor: ({ id }) => id,
      renderItem: ({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
          <LabValueRow option={item} hasIcon />
        </GroupedRow>
      ),
      ListEmptyComponent: isSearching ? <NoMatch query={appliedQuery} /> : <CatalogueOverview />,
      ListFooterComponent: (
        <YStack pt="4" gap="4">
          <Disclaimer />
          {!isSearching && (
            <View px="1">
              <CatalogueCredits />
            </View>
          )}
        </YStack>
      ),
    },
  };
}
