/** Markup that is safe to insert into a document. Only `renderHtml` creates it. */
export interface Markup {
  readonly source: string;
}

type Content = string | Markup | null | false | Content[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderContent(content: Content): string {
  if (content === null || content === false) return '';
  if (typeof content === 'string') return escapeText(content);
  return Array.isArray(content) ? content.map(renderContent).join('') : content.source;
}

/** A template tag that escapes every interpolated string, so that no user text becomes markup. */
export function renderHtml(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + renderContent(contents[index] ?? null));
  return { source: parts.join('') };
}
