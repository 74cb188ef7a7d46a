import {
  COMPARATOR_SYMBOLS,
  comparatorSchema,
  splitComparator,
  type Comparator,
} from '@venula/domain';
import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';
import { useI18n } from '../../i18n';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { TONES } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';

const MINUS_PATTERN = /^[-−]/;

interface NumberKeysProps {
  /** The text of the number field, such as "<0,5". */
  value: string;
  onChangeText: (text: string) => void;
  hasComparatorKeys?: boolean;
  hasMinusKey?: boolean;
}

/** Toggles for the characters that the phone's decimal keypad lacks. */
export function NumberKeys({
  value,
  onChangeText,
  hasComparatorKeys = false,
  hasMinusKey = false,
}: NumberKeysProps): ReactNode {
  const { t } = useI18n();
  const { comparator, numberText } = splitComparator(value);
  const isNegative = MINUS_PATTERN.test(numberText);

  function changeText(nextComparator: Comparator | null, nextNumberText: string): void {
    const symbol = nextComparator === null ? '' : COMPARATOR_SYMBOLS[nextComparator];
    onChangeText(symbol + nextNumberText);
  }

  function toggleSign(): void {
    changeText(comparator, isNegative ? numberText.slice(1) : `-${numberText}`);
  }

  return (
    <XStack gap={6} flexWrap="wrap">
      {hasComparatorKeys &&
        comparatorSchema.options.map((option) => (
          <NumberKey
            key={option}
            symbol={COMPARATOR_SYMBOLS[option]}
            label={t(`common.comparator.${option}`)}
            isChecked={option === comparator}
            onPress={() => changeText(option === comparator ? null : option, numberText)}
          />
        ))}
      {hasMinusKey && (
        <NumberKey
          symbol="+/−"
          label={t('common.field.negative')}
          isChecked={isNegative}
          onPress={toggleSign}
        />
      )}
    </XStack>
  );
}

interface NumberKeyProps {
  symbol: string;
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

function NumberKey({ symbol, label, isChecked, onPress }: NumberKeyProps): ReactNode {
  const { color, surface } = isChecked ? TONES.solid : TONES.accent;
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isChecked} onPress={onPress}>
      <View
        minW={MIN_TOUCH_SIZE}
        minH={MIN_TOUCH_SIZE}
        items="center"
        justify="center"
        rounded={RADII.tile}
        bg={surface}
      >
        <Text variant="value" color={color}>
          {symbol}
        </Text>
      </View>
    </Touchable>
  );
}
