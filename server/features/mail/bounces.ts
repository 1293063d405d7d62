import type { Services } from '../../core/services';
import { tidyDetail } from './blame';
import { LETTER_KINDS } from './letters';
import { readBounce } from './returnedMail';
import { findTrace } from './traces';

/** Acts on one returned message. Resolves to whether it was a bounce of ours that had not been recorded yet. */
export async function receiveBounce(services: Services, raw: Buffer): Promise<boolean> {
  const bounce = await readBounce(raw);
  const trace = bounce && (await findTrace(services.db, bounce.ids));
  const kind = trace && LETTER_KINDS.get(trace.kind);
  if (!kind) return false;
  return (await kind.returned(services, trace.payload, tidyDetail(bounce.reason))) !== false;
}
