import uuid from 'react-native-uuid';

const KEY = 'tab';

export const TAB: string | undefined = sessionStorage.getItem(KEY) ?? uuid.v4();

// It is in storage only while the page is away: a reload keeps it, and a duplicated tab, which copies storage, does not.
const take = (): void => sessionStorage.removeItem(KEY);
take();
window.addEventListener('pageshow', take);
window.addEventListener('pagehide', () => sessionStorage.setItem(KEY, TAB));
