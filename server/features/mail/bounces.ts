import type { Services } from '../../core/services';
import { causeOfReturn, isOurFault, tidyDetail, withoutAddresses } from './blame';
import { LETTER_KINDS } from './letters';
import { readBounce } from './returnedMail';
import { findTrace } from './traces';
import { pauseAfterReturn } from './turns';

/** Acts on one returned message. Resolves to whether it was a bounce of ours that had not been recorded yet. */
export async function receiveBounce(services: Services, raw: Buffer): Promise<boolean> {
  const bounce = await readBounce(raw);
  const trace = bounce && (await findTrace(services.db, bounce.ids));
  const kind = trace && LETTER_KINDS.get(trace.kind);
  if (!kind) return false;
  const detail = tidyDetail(bounce.reason);
  if ((await kind.returned(services, trace.payload, detail)) === false) return false;
  if (isOurFault(detail))
    services.log.error({ kind: trace.kind, detail: withoutAddresses(detail) }, 'a letter came back through our fault');
  const cause = causeOfReturn(detail);
  if (cause) await pauseAfterReturn(services, cause, detail);
  return true;
}
