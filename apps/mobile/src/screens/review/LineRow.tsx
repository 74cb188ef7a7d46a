import type { EvaluatedLine } from '@venula/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatResult } from '../../components/measurementText';
import { ResultValue } from '../../components/ResultValue';
import {
  Icon,
  MIN_TOUCH_SIZE,
  Text,
  Touchable,
  useLayout,
  View,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { createLineActions, type LineControls } from './lineActions';
import { LineChips } from './LineChips';
import { LineNotes } from './LineNotes';
import { RawText } from './RawText';

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  checkbox: { flex: 1 },
  result: { maxWidth: '55%' },
});

interface LineRowProps {
  evaluatedLine: EvaluatedLine;
  controls: LineControls;
}

export function LineRow({ evaluatedLine, controls }: LineRowProps): ReactNode {
  const localization = useI18n();
  const { t, language } = localization;
  const { isTextLarge } = useLayout();
  const { line, result, definition, status, isIncluded, needsAttention } = evaluatedLine;
  const actions = createLineActions(evaluatedLine, controls, localization);
  const name = controls.editor.getLineName(evaluatedLine);
  const resultText = formatResult(result, definition, language);

  function getTitle(): string {
    if (definition === null) return t('reviewLine.noMatch');
    return actions.confirmMatch.isAvailable ? t('reviewLine.uncertainName', { name }) : name;
  }

  function toggleLine(): void {
    if (isIncluded) actions.skip.run();
    else if (status === 'unmatched') actions.changeMatch.run();
    else if (status === 'invalid') actions.edit.run();
    else actions.include.run();
  }

  return (
    <YStack pt="1" pb="3">
      <View flexDirection={isTextLarge ? 'column' : 'row'} columnGap="2">
        <Touchable
          role="checkbox"
          aria-checked={isIncluded}
          aria-label={`${getTitle()}, ${resultText}`}
          onPress={toggleLine}
          style={[styles.target, !isTextLarge && styles.checkbox]}
        >
          <Icon
            name={isIncluded ? 'checkmark-circle' : 'ellipse-outline'}
            size={23}
            color={isIncluded ? 'accent' : 'textTertiary'}
          />
          <Text
            variant="heading"
            color={isIncluded ? 'textPrimary' : 'textSecondary'}
            style={{ flex: 1, paddingVertical: 4 }}
          >
            {getTitle()}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t('reviewLine.options', { name, result: resultText })}
          onPress={() => controls.openSheet('menu', evaluatedLine)}
          style={[styles.target, !isTextLarge && styles.result]}
        >
          <ResultValue result={result} definition={definition} />
          <Icon name="ellipsis-horizontal" size={18} />
        </Touchable>
      </View>
      <YStack gap="2">
        <RawText text={line.rawText} maxLineCount={3} />
        {(isIncluded || needsAttention || status === 'conflict') && (
          <LineNotes evaluatedLine={evaluatedLine} />
        )}
        <LineChips evaluatedLine={evaluatedLine} name={name} actions={actions} />
      </YStack>
    </YStack>
  );
}
