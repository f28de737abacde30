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
