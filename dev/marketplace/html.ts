import { escapeHtml } from '@midmak/domain/rules/html';

export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlContent = Html | string | number | false | null | undefined | readonly HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return content === false ? '' : escapeHtml(String(content ?? ''));
}

/** A template tag that escapes every value except another template's result. */
export function html(strings: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderContent)));
}
