import type { LabValue } from '@venula/catalogue';
import { formatRange, type RangeRule } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { ValueWithUnit } from '../../components/ValueWithUnit';
import {
  ActionRow,
  Card,
  ListGroup,
  SectionLabel,
  Text,
  XStack,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { formatAgeSpan } from './formatAgeSpan';
import { describeSource, splitRulesByAge } from './rangeRules';

/** An even number, so that the rules of both sexes for an age show together. */
const COLLAPSED_RULE_COUNT = 4;

function RuleRow({ rule, unit }: { rule: RangeRule; unit: string }): ReactNode {
  const { t, language } = useI18n();
  const ageSpan = formatAgeSpan(rule, t);
  return (
    <YStack accessible role="group" py="3" gap={2}>
      <XStack flexWrap="wrap" columnGap="3" items="center" justify="space-between">
        <Text variant="bodyStrong" style={{ flexShrink: 1 }}>
          {rule.sex === 'any' ? ageSpan : `${t(`common.sex.${rule.sex}`)}, ${ageSpan}`}
        </Text>
        <ValueWithUnit valueText={formatRange(rule, language)} unit={unit} />
      </XStack>
      <Text variant="small" color="textTertiary">
        {describeSource(rule, t)}
      </Text>
    </YStack>
  );
}

/** Every rule of `labValue`. A long table shows its first adult rules until it is expanded. */
export function RangeRuleTable({ labValue }: { labValue: LabValue }): ReactNode {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const { rangeRules, unit } = labValue;
  const { adultRules, childRules } = splitRulesByAge(rangeRules);
  const isCollapsible = rangeRules.length > COLLAPSED_RULE_COUNT;
  const isCollapsed = isCollapsible && !isExpanded;

  function renderRule(rule: RangeRule): ReactNode {
    return <RuleRow key={`${rule.sex}-${rule.ageMinYears}`} rule={rule} unit={unit} />;
  }

  return (
    <>
      <SectionLabel label={t('catalogue.rules.title')} />
      {rangeRules.length === 0 ? (
        <Card>
          <Text color="textSecondary">{t('catalogue.range.missing.notMeaningful')}</Text>
        </Card>
      ) : (
        <ListGroup>
          {(isCollapsed ? adultRules.slice(0, COLLAPSED_RULE_COUNT) : adultRules).map(renderRule)}
          {!isCollapsed && childRules.length > 0 && (
            <YStack pt="5">
              <Text variant="label" color="textTertiary">
                {t('catalogue.rules.children')}
              </Text>
              <ListGroup isFlat>{childRules.map(renderRule)}</ListGroup>
            </YStack>
          )}
          {isCollapsible && (
            <ActionRow
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={
                isExpanded
                  ? t('catalogue.rules.showFewer')
                  : t('catalogue.rules.showAll', { count: rangeRules.length })
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
