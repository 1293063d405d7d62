import { escapeUTF8 } from 'entities';

/** Markup that is safe to send. Text becomes that only by being escaped in `html`. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | false | null | undefined | Content[];

function markupOf(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(markupOf).join('');
  return content || content === 0 ? escapeUTF8(String(content)) : '';
}

export function html(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return new Html(String.raw({ raw: parts.map((part) => part.replace(/\s+/g, ' ')) }, ...contents.map(markupOf)));
}
