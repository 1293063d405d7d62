interface Bearer {
  token: string | null;
  /** Called when the server no longer accepts `token`. */
  onExpired?: () => Promise<void>;
}

/** The sign-in that calls are made with. The session store keeps it current. */
export const bearer: Bearer = { token: null };
