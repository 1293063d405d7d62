import { errorSchema } from '@flower/domain/api';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError } from './errors';
import type { FileContent, LocalFile } from '@/utils/device/fileTypes';
import { currentLanguage, i18n } from '@/utils/format/i18n';
import { API_URL } from './address';
import { bearer } from './bearer';
import type { Body, Method, OptionsArgument, Reply, Served } from './calls';
import { appendFile } from './filePart';

const CALL_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 180_000;

export interface CallOptions {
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

/** Whether records may have changed even if no reply came. Signing in and storing a photo change none that she sees. */
function changesRecords({ method = 'get', url = '' }: AxiosRequestConfig): boolean {
  return method !== 'get' && !/^\/(auth|media)\b/.test(url);
}

/** A reply that is not in the API's own shape came from a proxy or a Wi-Fi portal: the server was not reached. */
function toApiError(call: AxiosRequestConfig, response?: AxiosResponse): ApiError {
  const body = errorSchema.safeParse(bodyOf(response?.data));
  return response && body.success
    ? new ApiError(body.data, response.status)
    : new ApiError({ code: 'unreachable', message: i18n.t(changesRecords(call) ? 'unanswered' : 'unreachable') }, 0);
}

function headersFor(token: string | null): Record<string, string> {
  return { 'Accept-Language': currentLanguage(), ...(token && { Authorization: `Bearer ${token}` }) };
}

async function send<Data>({
  token = bearer.token,
  ...config
}: AxiosRequestConfig & Pick<CallOptions, 'token'>): Promise<AxiosResponse<Data>> {
  const headers = headersFor(token);
  let response: AxiosResponse<Data>;
  try {
    response = await http.request<Data>({ ...config, headers: { ...headers, ...config.headers } });
  } catch (thrown) {
    if (!isAxiosError(thrown)) throw thrown;
    const error = toApiError(config, thrown.response);
    if (error.code === 'unauthorized' && token && token === bearer.token) await bearer.onExpired?.();
    throw error;
  }
  if (String(response.headers['content-type']).startsWith('text/html')) throw toApiError(config);
  return response;
}

type WriteArguments<Verb extends Method, Path extends string> =
  | [body: Body<Verb, Path>, ...OptionsArgument<Verb, Path, CallOptions>]
  | (Record<string, never> extends Body<Verb, Path> ? [] : never);

const withBody =
  <Verb extends Method>(method: Verb) =>
  async <Path extends string>(
    url: Served<Verb, Path>,
    ...[data, options]: WriteArguments<Verb, Path>
  ): Promise<Reply<Verb, Path>> =>
    (await send<Reply<Verb, Path>>({ method, url, data: data ?? {}, ...options })).data;

const withoutBody =
  <Verb extends Method>(method: Verb) =>
  async <Path extends string>(
    url: Served<Verb, Path>,
    ...[options]: OptionsArgument<Verb, Path, CallOptions>
  ): Promise<Reply<Verb, Path>> =>
    (await send<Reply<Verb, Path>>({ method, url, ...options })).data;

/** Each call resolves with the reply's body, or rejects with an ApiError. Its path decides all its types. */
export const api = {
  get: withoutBody('get'),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
};

/** `api.get` for the hooks and list readers built on it, whose own signatures have checked `params`. */
export async function read<Path extends string>(
  url: Served<'get', Path>,
  params: unknown,
): Promise<Reply<'get', Path>> {
  return (await send<Reply<'get', Path>>({ url, params })).data;
}

export interface UploadOptions extends CallOptions {
  /** Called with the share sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Posts a file, or several, as the multipart field `file`. */
export async function upload<Path extends string>(
  url: Served<'post', Path>,
  files: LocalFile | LocalFile[],
  ...[given]: OptionsArgument<'post', Path, UploadOptions>
): Promise<Reply<'post', Path>> {
  const { onProgress, ...options }: UploadOptions = given ?? {};
  const { token } = bearer;
  const data = new FormData();
  for (const file of [files].flat()) await appendFile(data, file);
  const response = await send<Reply<'post', Path>>({
    method: 'post',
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
  return (await upload('/media', photo, options)).url;
}

/** A file's path with its query string, for `download` or `saveLargeFile`. */
export function filePath<Path extends string>(
  url: Served<'get', Path>,
  ...[options]: OptionsArgument<'get', Path, object>
): string {
  return axios.getUri({ url, ...options });
}

/** Fetches a file that needs the sign-in, to be saved or shared as `name`. `url` comes from a reply or from `filePath`. */
export async function download<Path extends string>(
  url: string extends Path ? Path : Served<'get', Path>,
  name: string,
  options?: CallOptions,
): Promise<FileContent> {
  const { data, headers } = await send<ArrayBuffer>({
    url,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    ...options,
  });
  return { name, mimeType: String(headers['content-type']).replace(/;.*/, ''), bytes: new Uint8Array(data) };
}

/** The address and headers of a GET, for a downloader other than axios. */
export function signedRequest(url: string): { url: string; headers: Record<string, string> } {
  return { url: http.getUri({ url }), headers: headersFor(bearer.token) };
}
