import type { ReactNode } from 'react';
import { Text, XStack, YStack } from '../../design-system';
import type { SummaryBlock, SummarySection } from './parseSummaryText';

const BULLET = '•';

function Block({ type, text }: SummaryBlock): ReactNode {
  return (
    <XStack gap="2">
      {type === 'listItem' && (
        <Text variant="paragraph" color="accent" aria-hidden>
          {BULLET}
        </Text>
      )}
      <Text variant="paragraph" color="textSecondary" flex={1} userSelect="text">
        {text}
      </Text>
    </XStack>
  );
}

interface SummarySectionViewProps {
  section: SummarySection;
  /** Follows the section's text. */
  children?: ReactNode;
}

export function SummarySectionView({ section, children }: SummarySectionViewProps): ReactNode {
  return (
    <YStack gap={10}>
      {section.heading !== null && (
        <Text variant="subtitle" headingLevel={2}>
          {section.heading}
        </Text>
      )}
      {section.blocks.map((block, index) => (
        <Block key={index} {...block} />
      ))}
      {children}
    </YStack>
  );
}
