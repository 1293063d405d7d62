import { POLICY_PAGES, type PolicyPage } from '@flower/domain/policies';
import { LANGUAGES, type Language } from '@flower/domain/problems';
import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { StartError } from '../../settings';
import { Html } from '../../templates/html';

const fileName = (page: PolicyPage, language: Language): string => `${page}.${language}.html`;

function readText(folder: string, name: string): Html {
  const bytes = readFileSync(join(folder, name));
  if (!isUtf8(bytes)) throw new StartError(`${name} in POLICY_DIR must be saved as UTF-8.`);
  const markup = bytes.toString().trim();
  if (!markup) throw new StartError(`${name} in POLICY_DIR is empty.`);
  return new Html(markup);
}

function readFolder(folder: string): Map<string, Html> {
  const names = POLICY_PAGES.flatMap((page) => LANGUAGES.map((language) => fileName(page, language)));
  const present = names.filter((name) => existsSync(join(folder, name)));
  if (present.length === 0) throw new StartError(`POLICY_DIR must be a folder with any of ${names.join(', ')}.`);
  return new Map(present.map((name) => [name, readText(folder, name)]));
}

/** The service's own wording. A page given in one language shows that in both, so that ours never contradicts it. */
export function readOwnTexts(folder: string | undefined): (page: PolicyPage, language: Language) => Html | undefined {
  const texts = folder ? readFolder(folder) : undefined;
  return (page, language) => [language, ...LANGUAGES].map((each) => texts?.get(fileName(page, each))).find(Boolean);
}
