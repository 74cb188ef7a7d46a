import type { ContextKind } from '@venula/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, SCREEN_MARGIN, XStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { CONTEXT_KINDS } from './contextKinds';

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_MARGIN, marginBottom: -8 },
});

interface KindFilterProps {
  /** Null selects every kind. */
  selectedKind: ContextKind | null;
  onChange: (kind: ContextKind | null) => void;
}

export function KindFilter({ selectedKind, onChange }: KindFilterProps): ReactNode {
  const { t } = useI18n();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <XStack
        role="radiogroup"
        aria-label={t('context.filter.label')}
        px={SCREEN_MARGIN}
        py="1"
        gap="2"
      >
        {[null, ...CONTEXT_KINDS].map((kind) => (
          <Chip
            key={kind}
            label={t(kind === null ? 'context.filter.all' : `common.contextKind.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => onChange(kind)}
          />
        ))}
      </XStack>
    </ScrollView>
  );
}
