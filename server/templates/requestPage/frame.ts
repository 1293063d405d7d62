import { html, Html, type Content } from '../html';

export const STYLE = `
:root{--page:#F3EDE2;--card:#EADDC7;--ink:#6F4626;--brand:#8B5E3C;--link:#0B57A9;--good:#1B6238;--bad:#A31515;color-scheme:light dark}
@media(prefers-color-scheme:dark){:root{--page:#0D3B66;--card:#375A7F;--ink:#F3EDE2;--brand:#43B3E5;--link:#9ADCF8;--good:#9BE6B8;--bad:#FFC2BA}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--ink);font:1.25rem/1.5 system-ui,sans-serif;word-break:keep-all;overflow-wrap:anywhere}
main{max-width:36rem;margin:auto;padding:16px 16px 48px}
h1{margin:12px 0;font-size:1.6rem;line-height:1.3;text-align:center}
h2{margin:32px 0 8px;font-size:1.4rem}
h3,p{margin:6px 0;font-size:inherit}
a{color:var(--link)}
small{display:block;font-size:1.06rem}
ul{margin:0;padding:0;list-style:none}
.card{display:block;margin:12px 0;padding:12px 16px;border-radius:16px;background:var(--card);color:inherit;text-decoration:none}
.pair{display:flex;flex-wrap:wrap;justify-content:space-between;gap:0 16px}
.more{color:var(--link);text-decoration:underline}
.good,.bad{color:var(--good);font-weight:700}
.bad{color:var(--bad)}
button,.button{display:block;width:100%;min-height:60px;margin:12px 0;padding:13px 12px;border:2px solid var(--brand);border-radius:16px;background:var(--brand);color:var(--page);font:inherit;font-weight:700;text-align:center;text-decoration:none;cursor:pointer}
.button,.quiet{background:var(--page);color:var(--ink)}
a:active,button:active,form[aria-busy] button{opacity:.6}
form[aria-busy] button::after{content:" (보내는 중…)"}
fieldset{min-width:0;margin:8px 0;padding:0;border:0}
legend,label,summary{padding:0;font-weight:700}
summary{padding:12px 0;cursor:pointer}
label{display:block;margin:12px 0}
fieldset label{display:flex;align-items:center;gap:12px;min-height:56px;margin:8px 0;padding:8px 12px;border-radius:12px;background:var(--page);font-weight:400}
input{width:100%;min-height:56px;margin-top:6px;padding:12px;border:2px solid var(--brand);border-radius:12px;background:var(--page);color:inherit;font:inherit;font-weight:400}
input[type=radio]{flex:none;width:28px;min-height:28px;margin:0;accent-color:var(--brand)}
::file-selector-button{min-height:48px;font:inherit}
:focus-visible,:target .card{outline:3px solid var(--link);outline-offset:2px}
li{scroll-margin-top:25vh}
img{width:120px;height:160px;margin:4px 8px 0 0;border-radius:8px;background:var(--page);object-fit:contain}`;

/** The page works without it. It tells the desk that a browser has shown the page, and shows that a form is on its way. */
export const SCRIPT = `
var home = document.body.dataset.home;
if (home) navigator.sendBeacon(home + '/opened');
addEventListener('submit', function (event) { event.target.setAttribute('aria-busy', 'true'); });
addEventListener('pageshow', function () { for (var form of document.forms) form.removeAttribute('aria-busy'); });`;

const INLINED = { style: new Html(`<style>${STYLE}</style>`), script: new Html(`<script>${SCRIPT}</script>`) };

/** One page, whole in one reply. `home` is the path of the request's first page. */
export function frame(title: string, home: string | undefined, content: Content): Html {
  return html`<!doctype html>
    <html lang="ko">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="referrer" content="no-referrer" />
        <meta name="format-detection" content="telephone=no" />
        <meta property="og:description" content="내역을 확인하고 답해 주세요." />
        <link rel="icon" href="data:," />
        <title>${title} · 꽃장부</title>
        ${INLINED.style}
      </head>
      <body data-home="${home}">
        <main>${content}</main>
        ${INLINED.script}
      </body>
    </html>`;
}

export const backButton = (home: string): Html => html`<a class="button" href="${home}">← 전체 내역으로</a>`;

export const pair = (label: Content, value: Content): Html =>
  html`<p class="pair"><span>${label}</span> <b>${value}</b></p>`;

export function problemPage(message: string, home?: string): Html {
  const title = home ? '처리하지 못했어요' : '열 수 없어요';
  return frame(
    title,
    undefined,
    html`<h1>${title}</h1>
      <p class="card bad" role="alert">${message}</p>
      ${home && backButton(home)}`,
  );
}
