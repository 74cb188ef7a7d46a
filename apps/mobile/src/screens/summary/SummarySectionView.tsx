import type { ReactNode } from 'react';
import { Text, XStack, YStack } from '../../design-system';
import type { SummaryBlock, SummarySection } from './parseSummaryText';

const BULLET = '•';

function renderBlock({ type, text }: SummaryBlock, index: number): ReactNode {
  return (
    <XStack key={index} gap="2">
      {type === 'listItem' && (
        <Text variant="paragraph" color="accent" aria-hidden>
          {BULLET}
        </Text>
      )}
      <Text variant="paragraph" color="textSecondary" selectable style={{ flex: 1 }}>
        {text}
      </Text>
    </XStack>
  );
}

interface SummarySectionViewProps {
  section: SummarySection;
  /** Follows the opening paragraph, or precedes a list. */
  children?: ReactNode;
}

export function SummarySectionView({ section, children }: SummarySectionViewProps): ReactNode {
  const openingCount = section.blocks[0]?.type === 'paragraph' ? 1 : 0;
  return (
    <YStack gap={10}>
      {section.heading !== null && (
        <Text variant="subtitle" headingLevel={2}>
          {section.heading}
        </Text>
      )}
      {section.blocks.slice(0, openingCount).map(renderBlock)}
      {children}
      {section.blocks.slice(openingCount).map(renderBlock)}
    </YStack>
  );
}
