import { POLICY_PAGES, type PolicyPage } from '@flower/domain/policies';
import type { Language } from '@flower/domain/problems';
import type { Settings } from '../../settings';
import { html, Html } from '../html';
import { STYLE } from '../requestPage/frame';
import { deleteAccount } from './deleteAccount';
import { privacy } from './privacy';
import { terms } from './terms';
import type { PolicyText, Provider, Section } from './text';

export const TITLES: Record<PolicyPage, Record<Language, string>> = {
  terms: { ko: '이용약관', en: 'Terms of service' },
  privacy: { ko: '개인정보 처리방침', en: 'Privacy policy' },
  'delete-account': { ko: '회원 탈퇴 안내', en: 'Deleting your account' },
};
const TEXTS: Record<PolicyPage, PolicyText> = { terms, privacy, 'delete-account': deleteAccount };
const WORDS = {
  ko: {
    name: '꽃장부',
    contact: '앱의 고객센터 채팅',
    officer: '고객센터',
    processors: '문의하시면 알려 드립니다',
    version: '버전',
    other: html`<a href="?lang=en" lang="en">English</a>`,
  },
  en: {
    name: 'Flower Ledger',
    contact: 'the care team’s chat in the app',
    officer: 'the care team',
    processors: 'named on request',
    version: 'Version',
    other: html`<a href="?lang=ko" lang="ko">한국어</a>`,
  },
};
const PROSE_STYLE = new Html(`<style>${STYLE}
body{font-size:1.06rem;line-height:1.65}
h2{font-size:1.2rem}
header,nav{text-align:center}
header a,nav a{display:inline-block;padding:12px}
nav{margin-top:32px}
ul{padding-left:1.2em;list-style:disc}
li{margin:6px 0}</style>`);

function providerOf(settings: Settings, language: Language): Provider {
  const unset = WORDS[language];
  return {
    name: settings.SERVICE_NAME ?? unset.name,
    contact: settings.SERVICE_CONTACT ?? unset.contact,
    officer: settings.PRIVACY_OFFICER ?? unset.officer,
    processors: settings.PRIVACY_PROCESSORS ?? unset.processors,
  };
}

const listItem = (text: string): Html => html`<li>${text}</li>`;
const block = (text: string | string[]): Html =>
  Array.isArray(text)
    ? html`<ul>
        ${text.map(listItem)}
      </ul>`
    : html`<p>${text}</p>`;
const section = ([heading, ...blocks]: Section): Html =>
  html`<h2>${heading}</h2>
    ${blocks.map(block)}`;

/** `ownText` stands in for the shipped sections. */
export function policyPage(page: PolicyPage, language: Language, settings: Settings, ownText?: Html): Html {
  const provider = providerOf(settings, language);
  const title = TITLES[page][language];
  const link = (to: PolicyPage): Html => html`<a href="/${to}?lang=${language}">${TITLES[to][language]}</a>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · ${provider.name}</title>
        ${PROSE_STYLE}
      </head>
      <body>
        <main>
          <header>
            <h1>${title}</h1>
            <p>${provider.name} · ${WORDS[language].version} ${settings.POLICY_VERSION}</p>
            ${WORDS[language].other}
          </header>
          ${ownText ?? TEXTS[page][language](provider).map(section)}
          <nav>${POLICY_PAGES.filter((other) => other !== page).map(link)}</nav>
        </main>
      </body>
    </html>`;
}
