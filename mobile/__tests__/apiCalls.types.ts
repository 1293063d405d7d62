// Checked by `tsc` and never run: a wrong call that compiles leaves its `@ts-expect-error` unused, which is an error.
import type { Receipt } from '@flower/domain/receipts';
import type { Shop } from '@flower/domain/shops';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePagedList } from '@/hooks/api/usePagedList';
import { getAllPages } from '@/utils/api/allPages';
import { api, download, filePath, upload } from '@/utils/api/client';
import type { LocalFile } from '@/utils/device/fileTypes';

declare const id: string;
declare const file: LocalFile;

export const shop: Promise<Shop> = api.patch(`/shops/${id}`, { name: '새벽꽃집' });
export const receipts: Promise<Receipt[]> = getAllPages('/receipts', { params: { month: '2026-05' } });

// @ts-expect-error: a misspelt path
api.get('/recipts');
// @ts-expect-error: a misspelt word is not taken for an id
api.get('/invoices/deks');
// @ts-expect-error: a misspelt ending
api.post(`/receipts/${id}/clam`);
// @ts-expect-error: a path that could be anything
api.get(id);
// @ts-expect-error: a method that the path lacks
api.delete('/me');
// @ts-expect-error: an unknown parameter
api.get('/receipts', { params: { moth: '2026-05' } });
// @ts-expect-error: a parameter where none is taken
api.get('/me', { params: { month: '2026-05' } });
// @ts-expect-error: a required parameter left out
api.get('/invoices/desk');
// @ts-expect-error: a required body left out
api.post(`/shops/${id}/review`);
// @ts-expect-error: a wrong value in the body
api.post(`/shops/${id}/review`, { status: 'approved' });
// @ts-expect-error: another call's reply
export const mistaken: Promise<Shop> = api.get(`/receipts/${id}`);
// @ts-expect-error: a reply cannot be asserted
api.get<Shop>('/me');
// @ts-expect-error: a misspelt upload
upload('/medium', file);
// @ts-expect-error: a misspelt download
download('/reports/exprot', 'report.xlsx');
// @ts-expect-error: a wrong value of a file's parameter
filePath('/reports/export', { params: { format: 'gif' } });

export function useWrongQueries(): void {
  // @ts-expect-error: a misspelt query
  useApiQuery('reports', '/reports/hom');
  // @ts-expect-error: a reply that is no list
  usePagedList('me', '/me');
}
