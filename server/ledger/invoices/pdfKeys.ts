import { randomUUID } from 'node:crypto';

// A PDF's key says whether it needs a password, so that this follows the file from total to total and into the history.

const LOCKED = '.locked.pdf';

export function newPdfKey(isLocked: boolean): string {
  return `invoices/${randomUUID()}${isLocked ? LOCKED : '.pdf'}`;
}

export function isLockedPdf(key: string | null): boolean {
  return key?.endsWith(LOCKED) ?? false;
}
