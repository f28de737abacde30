import sharp from 'sharp';
import { expect, test } from 'vitest';
import { shrinkPhoto } from './photos';

test("a photo is read while other members' photos keep arriving", async () => {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
  const uploads = await Promise.allSettled(Array.from({ length: 800 }, () => shrinkPhoto(photo)));
  expect(uploads.filter(({ status }) => status === 'rejected')).toHaveLength(0);
});

test.each([
  ['a progressive one of 16 megapixels', 4000, 4000, true],
  ['a strip', 30_000, 10, false],
])('%s would take too much memory, and is refused', async (_, width, height, progressive) => {
  const create = { width, height, channels: 3, background: 'green' } as const;
  const photo = await sharp({ create }).jpeg({ progressive }).toBuffer();
  await expect(shrinkPhoto(photo)).rejects.toMatchObject({ code: 'too_large' });
});
