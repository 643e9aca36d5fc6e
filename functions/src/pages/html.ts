import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only `html` and the page layout create it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | Html[] | string | number | false | null | undefined;

function renderValue(value: HtmlValue): string {
  if (typeof value === 'string' || typeof value === 'number') return escapeHtml(String(value));
  if (!value) return '';
  return Array.isArray(value) ? value.map(renderValue).join('') : value.markup;
}

/** A template tag that escapes strings and numbers, embeds `Html`, and omits false, null and undefined. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}
