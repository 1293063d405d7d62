import type { Services } from '../../core/services';
import { isOurFault, tidyDetail, withoutAddresses } from './blame';
import { LETTER_KINDS } from './letters';
import { readBounce } from './returnedMail';
import { findTrace } from './traces';

/** Acts on one returned message. Resolves to whether it was a bounce of ours that had not been recorded yet. */
export async function receiveBounce(services: Services, raw: Buffer): Promise<boolean> {
  const bounce = await readBounce(raw);
  const trace = bounce && (await findTrace(services.db, bounce.ids));
  const kind = trace && LETTER_KINDS.get(trace.kind);
  if (!kind) return false;
  const detail = tidyDetail(bounce.reason);
  const isNews = (await kind.returned(services, trace.payload, detail)) !== false;
  if (isNews && isOurFault(detail))
    services.log.error({ kind: trace.kind, detail: withoutAddresses(detail) }, 'a letter came back through our fault');
  return isNews;
}
