/** A part that the server depends on is out of order. The same request may succeed later. */
export class Outage extends Error {
  override name = 'Outage';
}

/** No room, from the file system and from PostgreSQL. */
const FULL = /^(ENOSPC|EDQUOT|53100)$/;
/** Network errors, then PostgreSQL's: connection, resources, shutdown or time-out, I/O, deadlock, idle too long. */
const DOWN = /^(ECONN\w+|ETIMEDOUT|EPIPE|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|EIO|(08|53|57|58)\w{3}|40P01|25P03)$/;
/** The pg driver gives these no code. */
const CUT_OFF = /^(Connection terminated|Client .* not queryable|timeout exceeded when trying|Query read timeout)/;

function causesOf(error: unknown): NodeJS.ErrnoException[] {
  return error instanceof Error ? [error, ...causesOf(error.cause)] : [];
}

/** The problem to report if an error, or what caused it, is an outage rather than a fault in the code. */
export function outageCode(error: unknown): 'storage_full' | 'unavailable' | undefined {
  const causes = causesOf(error);
  if (causes.some(({ code = '' }) => FULL.test(code))) return 'storage_full';
  const isDown = causes.some(
    (cause) => cause instanceof Outage || DOWN.test(cause.code ?? '') || CUT_OFF.test(cause.message),
  );
  return isDown ? 'unavailable' : undefined;
}

/** The innermost message, which names the real reason. */
export function reasonOf(error: unknown): string {
  const root = causesOf(error).at(-1);
  return root?.message || root?.code || String(error);
}
