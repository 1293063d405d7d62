/** The entry screen's keys, in the order that the legend lists them. */
export const SHORTCUTS = {
  save: 'Ctrl+Enter',
  wholesaler: 'Alt+W',
  addWholesaler: 'Alt+A',
  date: 'Alt+Q',
  tax: 'Alt+T',
  evidence: 'Alt+C',
  unreadable: 'Alt+U',
  removeLine: 'Alt+L',
  split: 'Alt+S',
  reject: 'Alt+X',
  skip: 'Alt+N',
  history: 'Alt+H',
  keep: 'Alt+K',
  rotate: 'Alt+R',
  fit: 'Alt+0',
} as const;
