import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
/** Text between two tags, and a quoted text in a prop that users see or hear. */
const LITERAL_PATTERNS = [
  /(?<!=)>\s*\p{L}[^<>{}();=]*<\//gu,
  /\b(?:label|title|subtitle|message|hint|placeholder|aria-label|accessibilityLabel)="[^"]*\p{L}{2}[^"]*"/gu,
];

function findLiterals(source) {
  return LITERAL_PATTERNS.flatMap((pattern) => source.match(pattern) ?? []);
}

it.each(['<Text>Save</Text>', '<Button label="Save" />'])('detects the literal in %s', (source) => {
  expect(findLiterals(source)).toHaveLength(1);
});

it('finds no literal user-facing text in a component', () => {
  const fileNames = globSync('**/*.tsx', { cwd: SOURCE_DIRECTORY }).filter(
    (fileName) => !fileName.includes('__tests__'),
  );

  const literals = fileNames.flatMap((fileName) =>
    findLiterals(readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8')).map(
      (literal) => `${fileName}: ${literal}`,
    ),
  );

  expect(fileNames).toContain('App.tsx');
  expect(literals).toEqual([]);
});
