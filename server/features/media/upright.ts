import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { photoKeys } from '../../core/photos';
import type { Services } from '../../core/services';
import { perDatabase } from '../../db/database';
import { photoTurns } from '../../db/schema/receipts';

const turnOfPhoto = perDatabase((db) =>
  db
    .select()
    .from(photoTurns)
    .where(eq(photoTurns.photoUrl, sql.placeholder('url')))
    .prepare('photo_turn'),
);

/** A photo the way up that the operator read it, for a reader that cannot be told to turn it. */
export async function uprightPhoto({ db, store }: Services, url: string, size: 'photo' | 'thumbnail'): Promise<Buffer> {
  const bytes = await store.get(photoKeys(url)[size]);
  const [turn] = await turnOfPhoto(db).execute({ url });
  return turn?.degrees ? sharp(bytes).rotate(turn.degrees).jpeg({ quality: 90 }).toBuffer() : bytes;
}
