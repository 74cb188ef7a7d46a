import { FlashList } from '@shopify/flash-list';
import { formatUnit } from '@venula/domain';
import type { ReactElement, ReactNode } from 'react';
import {
  ActionRow,
  Divider,
  Icon,
  ListRow,
  SearchField,
  Sheet,
  Text,
  View,
} from '../design-system';
import { useI18n } from '../i18n';
import { getCategoryIcon } from './categoryIcons';
import type { LabValueOption } from './labValueOptions';
import { useLabValueSearch } from './useLabValueSearch';

interface LabValueListProps {
  onSelect: (option: LabValueOption) => void;
  /** These values are marked "Already added". They stay selectable. */
  addedIds?: string[];
  /** Offers the search text as a new custom value, beneath the matches. */
  onCreate?: (name: string) => void;
  /** Shown between the search field and the list. */
  children?: ReactNode;
}

function LabValueList({
  onSelect,
  addedIds = [],
  onCreate,
  children,
}: LabValueListProps): ReactNode {
  const { t } = useI18n();
  const { query, setQuery, appliedQuery, options } = useLabValueSearch();

  function renderOption({ item: option }: { item: LabValueOption }): ReactElement {
    const isAdded = addedIds.includes(option.id);
    const details = [
      formatUnit(option.unit),
      t(`common.specimen.${option.specimen}`),
      option.categoryId === null && t('common.customValue'),
      isAdded && t('addResults.picker.alreadyAdded'),
    ];
    return (
      <ListRow
        icon={getCategoryIcon(option.categoryId)}
        title={option.name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={isAdded ? <Icon name="checkmark" color="accent" /> : undefined}
        onPress={() => onSelect(option)}
      />
    );
  }

  return (
    <>
      <SearchField
        label={t('addResults.picker.search')}
        value={query}
        onChangeText={setQuery}
        autoFocus
      />
      {children}
      <View flex={1}>
        {/* A new key starts each result list at its best match. */}
        <FlashList
          key={appliedQuery}
          data={options}
          keyExtractor={(option) => option.id}
          renderItem={renderOption}
          ItemSeparatorComponent={Divider}
          keyboardShouldPersistTaps="handled"
          ListFooterComponent={
            onCreate && appliedQuery !== '' ? (
              <ActionRow
                icon="add-circle"
                label={t('addResults.picker.create', { name: query.trim() })}
                onPress={() => onCreate(query.trim())}
              />
            ) : null
          }
          ListEmptyComponent={
            <Text color="textSecondary" align="center" aria-live="polite" style={{ padding: 20 }}>
              {t('addResults.picker.noMatch')}
            </Text>
          }
        />
      </View>
    </>
  );
}

interface LabValuePickerProps extends LabValueListProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** A sheet that searches the catalogue and the custom values. `onSelect` does not close it. */
export function LabValuePicker({
  isOpen,
  title,
  onClose,
  ...listProps
}: LabValuePickerProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTall>
      <LabValueList {...listProps} />
    </Sheet>
  );
}
