import type { CrashReport } from '@flower/domain/crashes';
import type { Services } from '../../core/services';
import { countAttempt } from '../../core/throttle';

const REPORTS_PER_ADDRESS = 10;
const REPORTS_IN_ALL = 200;

export async function logCrash({ db, log }: Services, crash: CrashReport, address: string): Promise<void> {
  await countAttempt(db, `crash report ${address}`, REPORTS_PER_ADDRESS);
  await countAttempt(db, 'crash reports', REPORTS_IN_ALL);
  log.error({ crash }, 'the app crashed');
}
