export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One thing that can be refused. `{name}` in the wording is filled from the refusal's parameters. */
export interface Problem extends Record<Language, string> {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 415 | 429 | 500 | 503 | 507;
}

export type ProblemTable = Record<string, Problem>;
