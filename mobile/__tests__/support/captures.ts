import { File, Paths } from 'expo-file-system';

let files = 0;

/** A file in the cache, as the camera or the library leaves one. */
export function cachedPhoto(content: string | Uint8Array) {
  const file = new File(Paths.cache, `photo-${++files}.jpg`);
  file.create();
  file.write(content);
  return file.uri;
}

/** Replies for a server that accepts photos and receipts. `photos` holds each upload's content, read from its file. */
export function receiptServer() {
  const photos = [];
  const receipts = new Map();
  const parts = new WeakMap();
  jest.spyOn(FormData.prototype, 'append').mockImplementation(function (_name, part) {
    parts.set(this, part);
  });
  const contentOf = ({ data }) => new File(parts.get(data).uri).textSync();
  const replies = {
    'GET /health': {},
    'GET /receipts': () => ({ items: [...receipts.values()], nextCursor: null }),
    'POST /media': (request) => ({ url: `/media/${photos.push(contentOf(request))}`, pageUrls: [] }),
    'POST /receipts': ({ data }) => {
      if (!receipts.has(data.id))
        receipts.set(data.id, { ...data, status: 'uploaded', wholesalerName: null, version: 0 });
      return receipts.get(data.id);
    },
  };
  return { replies, photos, receipts, contentOf };
}
