import escapeHtml from 'escape-html';

/** HTML or SVG source in which all text is already escaped. */
export interface Markup {
  source: string;
}

type Content = Markup | string | number | false | null | readonly Content[];

function serializeContent(content: Content): string {
  if (content === false || content === null) return '';
  if (typeof content === 'string') return escapeHtml(content);
  if (typeof content === 'number') return String(Math.round(content * 100) / 100);
  return 'source' in content ? content.source : content.map(serializeContent).join('');
}

/**
 * A template tag that escapes every interpolated string. As in JSX, `false` and `null` render
 * nothing. A number is a coordinate, and is rounded to two decimals.
 */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  let source = '';
  literals.forEach((literal, index) => {
    source += literal + serializeContent(contents[index] ?? null);
  });
  return { source };
}
