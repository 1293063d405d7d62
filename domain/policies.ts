/** The public pages, each served at its name. */
export const POLICY_PAGES = ['terms', 'privacy', 'delete-account'] as const;
export type PolicyPage = (typeof POLICY_PAGES)[number];

/** Of the shipped text. Changing it asks every owner to agree again. */
export const POLICY_VERSION = '2027-01-06';
