import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/**
 * A stand-in for one S3 bucket, for the length of the test. It pages only by marker, and checks an upload's checksum and
 * a new bucket's region, but no signature. Each `[status, code]` pushed to `setbacks` answers one request.
 */
export async function startOldS3({ region = 'kr-standard', pageSize = 1000 } = {}) {
  const s3 = { files: undefined, setbacks: [] };
  const error = (status, code) => [status, `<Error><Code>${code}</Code></Error>`];

  function list(marker) {
    const keys = [...s3.files.keys()].sort().filter((key) => key > marker);
    const contents = keys.slice(0, pageSize).map((key) => `<Contents><Key>${key}</Key></Contents>`);
    return `<ListBucketResult><IsTruncated>${keys.length > pageSize}</IsTruncated>${contents.join('')}</ListBucketResult>`;
  }

  function answer({ method, url, headers }, body) {
    if (s3.setbacks.length > 0) return error(...s3.setbacks.shift());
    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    const key = pathname.split('/').slice(2).join('/');
    if (method === 'PUT' && !key) {
      if (!body.includes(`<LocationConstraint>${region}<`)) return error(400, 'IllegalLocationConstraintException');
      s3.files = new Map();
      return [200];
    }
    if (!s3.files) return error(404, 'NoSuchBucket');
    if (!key) return [200, list(searchParams.get('marker') ?? '')];
    if (method === 'GET') return s3.files.has(key) ? [200, s3.files.get(key)] : error(404, 'NoSuchKey');
    if (method === 'DELETE') s3.files.delete(key);
    else if (headers['content-md5'] === createHash('md5').update(body).digest('base64')) s3.files.set(key, body);
    else return error(400, 'BadDigest');
    return [200];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = answer(request, Buffer.concat(await request.toArray()));
    response.writeHead(status).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const S3_ENDPOINT = `http://127.0.0.1:${server.address().port}`;
  const env = { S3_ENDPOINT, S3_BUCKET: 'flowers', S3_REGION: region, S3_ACCESS_KEY: 'key', S3_SECRET_KEY: 'secret' };
  return Object.assign(s3, { env });
}
