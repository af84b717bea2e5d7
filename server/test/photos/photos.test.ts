import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { photoJobHandlers } from '../../src/photos/photo-job-handlers.js';
import { advanceTime, anonymousApi, server } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';

function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

async function uploadPhoto(bytes: Buffer, owner?) {
  const user = owner ?? (await createTestStudent());
  return user.api.post('/photos').attach('photo', bytes, 'photo.jpg');
}

async function readStoredMetadata(bytes: Buffer) {
  const { body: photo } = await uploadPhoto(bytes);
  return sharp((await anonymousApi.get(photo.url)).body).metadata();
}

describe('POST /photos', () => {
  it('resizes the longer side to 1280 pixels', async () => {
    const metadata = await readStoredMetadata(await createImage(4000, 2000).toBuffer());

    expect([metadata.width, metadata.height]).toEqual([1280, 640]);
  });

  it('removes EXIF data', async () => {
    const bytes = await createImage()
      .withExif({ IFD0: { Artist: 'Maya' } })
      .toBuffer();

    expect((await readStoredMetadata(bytes)).exif).toBeUndefined();
  });

  it('applies the EXIF orientation', async () => {
    const bytes = await createImage(40, 20).withMetadata({ orientation: 6 }).toBuffer();

    const metadata = await readStoredMetadata(bytes);

    expect([metadata.width, metadata.height]).toEqual([20, 40]);
  });

  it.each([
    ['an empty file', ''],
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('returns photo_invalid for %s', async (_description, content) => {
    expect((await uploadPhoto(Buffer.from(content))).body.code).toBe('photo_invalid');
  });

  it('returns photo_too_large past 10 MB', async () => {
    expect((await uploadPhoto(Buffer.alloc(11_000_000))).body.code).toBe('photo_too_large');
  });

  it('returns photo_too_large past 50 megapixels', async () => {
    const response = await uploadPhoto(await createImage(8000, 6400).toBuffer());

    expect(response.body.code).toBe('photo_too_large');
  });
});

describe('profile photo', () => {
  it("refuses another user's photoId", async () => {
    const { body: photo } = await uploadPhoto(await createImage().toBuffer());
    const student = await createTestStudent();

    const response = await student.api.patch('/me').send({ photoId: photo.id });

    expect(response.body.fieldErrors).toEqual({ photoId: 'invalid' });
  });

  it('is kept by the cleanup job, which deletes an unused upload', async () => {
    const student = await createTestStudent();
    const { body: usedPhoto } = await uploadPhoto(await createImage().toBuffer(), student);
    await uploadPhoto(await createImage().toBuffer(), student);
    await student.api.patch('/me').send({ photoId: usedPhoto.id });
    advanceTime({ hours: 25 });

    await photoJobHandlers[0].run(server.context, {});

    expect((await server.pool.query('SELECT id FROM photos')).rows).toEqual([{ id: usedPhoto.id }]);
  });
});
