/** Tells one window of a sign-in from another. The phone app has only one. */
export const TAB: string | undefined = undefined;
