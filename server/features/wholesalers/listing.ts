import type { DirectoryUpdate } from '@flower/domain/wholesalerDirectory';
import { desc, eq, gt, isNull } from 'drizzle-orm';
import { sharedRun } from '../../core/sharedRun';
import { perDatabase, type Db } from '../../db/database';
import { directoryVersions, wholesalers } from '../../db/schema/wholesalers';
import { withFormerNames } from './formerNames';

/** The directory before its first change. */
const FIRST_VERSION = { number: 0, id: '00000000-0000-0000-0000-000000000000' };
const MAX_REMEMBERED = 8;

const latestVersion = perDatabase((db) => {
  const latest = db
    .select()
    .from(directoryVersions)
    .orderBy(desc(directoryVersions.number))
    .limit(1)
    .prepare('directory_version');
  return sharedRun(() => latest.execute());
});

/** After a change every phone asks the same question, so the latest answers are kept, by the versions they span. */
const remembered = perDatabase(() => new Map<string, Promise<DirectoryUpdate>>());

async function numberOf(db: Db, versionId: string): Promise<number | undefined> {
  if (versionId === FIRST_VERSION.id) return FIRST_VERSION.number;
  return (await db.select().from(directoryVersions).where(eq(directoryVersions.id, versionId)))[0]?.number;
}

async function readChanges(db: Db, since: string | undefined, version: string): Promise<DirectoryUpdate> {
  const held = since === undefined ? undefined : await numberOf(db, since);
  const { id, name, marketName, isPartner, active, defaultTaxType, mergedInto, listedIn } = wholesalers;
  const rows = await db
    .select({ id, name, marketName, isPartner, active, defaultTaxType, mergedInto })
    .from(wholesalers)
    .where(held === undefined ? isNull(mergedInto) : gt(listedIn, held));
  const listed = rows.filter((row) => !row.mergedInto);
  return {
    version,
    whole: held === undefined,
    items: await withFormerNames(db, listed),
    removedIds: rows.filter((row) => row.mergedInto).map((row) => row.id),
  };
}

/** What changed after the version that a device holds, or everything if that version is not known here. */
export async function readDirectory(db: Db, since: string | undefined): Promise<DirectoryUpdate> {
  // Read before the rows, so that a change in between is sent twice and never missed.
  const [{ id: version } = FIRST_VERSION] = await latestVersion(db)();
  if (since === version) return { version, whole: false, items: [], removedIds: [] };
  const answers = remembered(db);
  const span = `${since} ${version}`;
  if (!answers.has(span)) {
    if (answers.size >= MAX_REMEMBERED) answers.clear();
    const answer = readChanges(db, since, version);
    answers.set(span, answer);
    answer.catch(() => answers.delete(span));
  }
  return answers.get(span)!;
}
