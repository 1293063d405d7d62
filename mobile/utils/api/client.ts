import { errorSchema } from '@flower/domain/api';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError } from './errors';
import type { FileContent, LocalFile } from '@/utils/device/fileTypes';
import { currentLanguage, i18n } from '@/utils/format/i18n';
import { API_URL } from './address';
import { bearer } from './bearer';
import { appendFile } from './filePart';

const CALL_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 180_000;

export interface CallOptions {
  /** The query string. Undefined and null values are left out. */
  params?: object;
  signal?: AbortSignal;
  timeout?: number;
  /** Pins the call to one sign-in, whoever is signed in by the time it is sent. Null sends no token. */
  token?: string | null;
}

export const http = axios.create({ baseURL: API_URL, timeout: CALL_TIMEOUT_MS });

function bodyOf(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

/** A reply that is not in the API's own shape came from a proxy or a Wi-Fi portal: the server was not reached. */
function toApiError(response: AxiosResponse | undefined): ApiError {
  const body = errorSchema.safeParse(bodyOf(response?.data));
  return response && body.success
    ? new ApiError(body.data, response.status)
    : new ApiError({ code: 'unreachable', message: i18n.t('unreachable') }, 0);
}

function headersFor(token: string | null): Record<string, string> {
  return { 'Accept-Language': currentLanguage(), ...(token && { Authorization: `Bearer ${token}` }) };
}

async function send<Reply>({
  token = bearer.token,
  ...config
}: AxiosRequestConfig & Pick<CallOptions, 'token'>): Promise<AxiosResponse<Reply>> {
  const headers = headersFor(token);
  let response: AxiosResponse<Reply>;
  try {
    response = await http.request<Reply>({ ...config, headers: { ...headers, ...config.headers } });
  } catch (thrown) {
    if (!isAxiosError(thrown)) throw thrown;
    const error = toApiError(thrown.response);
    if (error.code === 'unauthorized' && token && token === bearer.token)
      await bearer.onExpired?.();
    throw error;
  }
  if (String(response.headers['content-type']).startsWith('text/html')) throw toApiError(undefined);
  return response;
}

const withBody =
  (method: string) =>
  async <Reply = void>(url: string, data: unknown = {}, options?: CallOptions): Promise<Reply> =>
    (await send<Reply>({ method, url, data, ...options })).data;

const withoutBody =
  (method: string) =>
  async <Reply = void>(url: string, options?: CallOptions): Promise<Reply> =>
    (await send<Reply>({ method, url, ...options })).data;

/** Each call resolves with the reply's body, or rejects with an ApiError. */
export const api = {
  get: withoutBody('GET'),
  delete: withoutBody('DELETE'),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
};

export interface UploadOptions extends CallOptions {
  /** Called with the share sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Posts one file as the multipart field `file`. */
export async function upload<Reply>(
  url: string,
  file: LocalFile,
  { onProgress, ...options }: UploadOptions = {},
): Promise<Reply> {
  const { token } = bearer;
  const data = new FormData();
  await appendFile(data, file);
  const response = await send<Reply>({
    method: 'POST',
    url,
    data,
    token,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
    ...options,
  });
  return response.data;
}

/** Stores a photo on the server and returns its path there. */
export async function uploadPhoto(photo: LocalFile, options?: UploadOptions): Promise<string> {
  return (await upload<{ url: string }>('/media', photo, options)).url;
}

/** Fetches a file that needs the sign-in, to be saved or shared as `name`. With a `body` it is a POST. */
export async function download(
  url: string,
  name: string,
  { body, ...options }: CallOptions & { body?: object } = {},
): Promise<FileContent> {
  const { data, headers } = await send<ArrayBuffer>({
    method: body ? 'POST' : 'GET',
    url,
    data: body,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    ...options,
  });
  return { name, mimeType: String(headers['content-type']).replace(/;.*/, ''), bytes: new Uint8Array(data) };
}

/** The address and headers of a GET, for a downloader other than axios. */
export function signedRequest(url: string, params: object): { url: string; headers: Record<string, string> } {
  return { url: http.getUri({ url, params }), headers: headersFor(bearer.token) };
}
