import { html, type Html } from './html';

export type Fact = [label: string, value: string];
export type Block =
  { lines: (string | false | null | undefined)[] } | { facts: Fact[] } | { label: string; url: string };
export interface LetterText {
  subject: string;
  text: string;
  html: string;
}

const STYLES = {
  page: 'margin:0;padding:20px 16px;background:#F3EDE2;color:#6F4626;font:16px/1.6 sans-serif;word-break:keep-all;overflow-wrap:anywhere',
  table: 'margin:16px 0;padding:12px 14px;border-radius:16px;background:#EADDC7;color:#6F4626;word-break:keep-all',
  label: 'padding:6px 14px 6px 0;min-width:4.5em;max-width:8em;overflow-wrap:break-word;font-weight:normal',
  button:
    'display:inline-block;padding:16px 24px;border-radius:16px;background:#8B5E3C;color:#F3EDE2;font-size:18px;font-weight:bold;text-decoration:none',
};

function render(block: Block): [text: string, markup: Html] {
  if ('url' in block) {
    return [
      `${block.label}\n${block.url}`,
      html`<p><a href="${block.url}" style="${STYLES.button}">${block.label}</a></p>`,
    ];
  }
  if ('lines' in block) {
    const lines = block.lines.filter(Boolean);
    return [lines.join('\n'), html`<p>${lines.map((line, index) => [index > 0 && html`<br />`, line])}</p>`];
  }
  const facts = block.facts.filter(([, value]) => value);
  const rows = facts.map(
    ([label, value]) =>
      html`<tr>
        <th align="left" style="${STYLES.label}">${label}</th>
        <td><b>${value}</b></td>
      </tr>`,
  );
  return [
    facts.map((fact) => fact.join(': ')).join('\n'),
    html`<table style="${STYLES.table}">
      ${rows}
    </table>`,
  ];
}

/** The same words as plain text and as HTML. Empty lines, facts and blocks are left out. */
export function letterText(subject: string, blocks: Block[]): LetterText {
  const rendered = blocks.map(render).filter(([text]) => text);
  const page = html`<!doctype html>
    <html lang="ko">
      <body style="${STYLES.page}">
        ${rendered.map(([, markup]) => markup)}
      </body>
    </html>`;
  return { subject, text: rendered.map(([text]) => text).join('\n\n'), html: page.markup };
}
