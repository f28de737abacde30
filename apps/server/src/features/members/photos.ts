import { randomUUID } from 'node:crypto';
import { PHOTO } from '@clubmatch/domain/joining';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { mayMeet } from './reach';

/** On first use, since it is large and most processes never see a photo. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // An SVG is a program for a renderer, and the other formats are more code than a photo needs.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
  });
  // Each photo is read once, so a cache and more threads would only take memory.
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

// Only once: blocking again would fail a photo that another thread is reading just then.
let loading: ReturnType<typeof loadSharp> | undefined;

/** Most pictures are read a few rows at a time. These limits are for those that cannot be. */
const LONGEST_SIDE = 20_000;
const MOST_PROGRESSIVE_SAMPLES = 40_000_000;

async function shrink(upload: Buffer): Promise<Buffer> {
  const sharp = await (loading ??= loadSharp());
  try {
    const picture = sharp(upload, { limitInputPixels: PHOTO.maxPixels, autoOrient: true });
    const { width, height, channels, isProgressive } = await picture.metadata();
    const samplesHeld = isProgressive ? width * height * channels : 0;
    if (Math.max(width, height) > LONGEST_SIDE || samplesHeld > MOST_PROGRESSIVE_SAMPLES) {
      throw new Refusal('too_large');
    }
    return await picture
      .resize(PHOTO.side, PHOTO.side)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('photo_unreadable');
  }
}

let latest: Promise<unknown> = Promise.resolve();

/**
 * A small, upright, square JPEG. Encoding it anew leaves the place and all other metadata behind.
 * Photos take turns, so that many at once need no more memory than one.
 */
export function shrinkPhoto(upload: Buffer): Promise<Buffer> {
  const shrunk = latest.then(() => shrink(upload));
  latest = shrunk.catch(() => undefined);
  return shrunk;
}

/** Replaces the member's photo. Without a new one, they have none. */
export async function savePhoto(scope: MemberScope, jpeg: Buffer | null): Promise<void> {
  const { db, memberId } = scope;
  const id = randomUUID();
  await db.deleteFrom('photo').where('memberId', '=', memberId).execute();
  if (jpeg) await db.insertInto('photo').values({ id, memberId, jpeg }).execute();
  await db
    .updateTable('member')
    .set({ photoId: jpeg && id })
    .where('id', '=', memberId)
    .execute();
}

/** Admins see every photo, since they answer for the list and judge reports. */
export async function readPhoto(scope: MemberScope, id: string): Promise<Buffer> {
  const photo = await scope.db
    .selectFrom('photo')
    .select('jpeg')
    .where('id', '=', id)
    .$if(!scope.isAdmin, (query) => query.where(mayMeet(scope, 'photo.memberId')))
    .executeTakeFirstOrThrow(notFound);
  return photo.jpeg;
}

export async function readPhotoOf({ db }: ClubScope, memberId: string) {
  const photo = db.selectFrom('photo').select('jpeg').where('memberId', '=', memberId);
  return (await photo.executeTakeFirst())?.jpeg;
}
