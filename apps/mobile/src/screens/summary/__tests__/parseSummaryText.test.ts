import { parseSummaryText } from '../parseSummaryText';

it('groups paragraphs and list items under their heading', () => {
  expect(parseSummaryText('## First\n\nText.\n\n## Second\r\n- Item')).toEqual([
    { heading: 'First', blocks: [{ type: 'paragraph', text: 'Text.' }] },
    { heading: 'Second', blocks: [{ type: 'listItem', text: 'Item' }] },
  ]);
});

it.each(['<b>bold</b>', '[link](https://example.org)', '-2.5 mmol/L'])(
  'keeps %s as the text of a paragraph',
  (text) => {
    expect(parseSummaryText(text)).toEqual([
      { heading: null, blocks: [{ type: 'paragraph', text }] },
    ]);
  },
);
