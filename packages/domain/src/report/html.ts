import { escape } from 'es-toolkit';

/** Markup that came from the `html` tag. Anything else that enters a page is escaped. */
export interface Html {
  markup: string;
}

export type Content = Html | string | number | false | null | undefined | Content[];

function markupOf(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(markupOf).join('');
  return typeof content === 'object' ? content.markup : escape(String(content));
}

export function html(literals: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: literals.map((literal, index) => literal + markupOf(contents[index])).join('') };
}
