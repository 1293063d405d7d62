import { dateSchema } from '@flower/domain/dates';

const EXIF_TIME = /(\d{4}):(\d\d):(\d\d) \d\d:\d\d:\d\d/g;

/** The day on which a photo was taken, from text that holds its Exif times. Any later time is that of an edit. */
export function takenOn(exif: string): string | undefined {
  const days = [...exif.matchAll(EXIF_TIME)].map((time) => time.slice(1).join('-'));
  return days.filter((day) => dateSchema.safeParse(day).success).sort()[0];
}
