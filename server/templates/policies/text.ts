import type { Language } from '@flower/domain/problems';

/** Who runs the service, in the page's language. */
export interface Provider {
  name: string;
  contact: string;
  officer: string;
  processors: string;
}

/** A heading, then paragraphs and lists. */
export type Section = [heading: string, ...blocks: (string | string[])[]];

export type PolicyText = Record<Language, (provider: Provider) => Section[]>;
