/** What a change can touch. The app's query keys begin with one of these, and refetch when it is announced. */
export const TOPICS = [
  'me',
  'shops',
  'wholesalers',
  'receipts',
  'reports',
  'prices',
  'items',
  'queue',
  'readings',
  'invoices',
  'mail',
  'scans',
  'messages',
  'operators',
] as const;
export type Topic = (typeof TOPICS)[number];

/** The socket event that carries `{ topics }`. */
export const DATA_CHANGED = 'data:changed';

export const MESSAGE_SEND = 'message:send';
export const MESSAGE_NEW = 'message:new';
export const MESSAGE_READ = 'message:read';
export const THREAD_UNREAD = 'thread:unread';

/** Every saved receipt announces `invoices`, and each open desk then reads a whole month's counts: at most this often. */
export const INVOICES_EVERY_MS = 2000;

/** Everything that shows a receipt or its amounts. */
export const RECEIPT_TOPICS: readonly Topic[] = ['receipts', 'reports', 'queue', 'invoices', 'scans'];
