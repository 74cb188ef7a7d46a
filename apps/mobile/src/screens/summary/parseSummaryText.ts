const HEADING_PREFIX = '## ';
const LIST_ITEM_PREFIX = '- ';

export interface SummaryBlock {
  type: 'paragraph' | 'listItem';
  text: string;
}

export interface SummarySection {
  /** Null for text that precedes the first heading. */
  heading: string | null;
  blocks: SummaryBlock[];
}

function parseBlock(line: string): SummaryBlock {
  if (!line.startsWith(LIST_ITEM_PREFIX)) return { type: 'paragraph', text: line };
  return { type: 'listItem', text: line.slice(LIST_ITEM_PREFIX.length) };
}

/** Splits `text` at its headings. Any markup other than headings and list items stays text. */
export function parseSummaryText(text: string): SummarySection[] {
  const lines = text.split('\n').map((line) => line.trim());
  const sections: SummarySection[] = [];
  for (const line of lines.filter(Boolean)) {
    const openSection = sections.at(-1);
    if (line.startsWith(HEADING_PREFIX)) {
      sections.push({ heading: line.slice(HEADING_PREFIX.length), blocks: [] });
    } else if (openSection === undefined) {
      sections.push({ heading: null, blocks: [parseBlock(line)] });
    } else {
      openSection.blocks.push(parseBlock(line));
    }
  }
  return sections;
}
