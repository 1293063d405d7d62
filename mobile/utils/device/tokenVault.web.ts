export const tokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem('token'),
  write: async (token: string): Promise<void> => localStorage.setItem('token', token),
  clear: async (): Promise<void> => localStorage.removeItem('token'),
};
