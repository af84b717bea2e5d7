import sharp from 'sharp';

export function createJpegBytes() {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

export async function uploadTestPhoto(user) {
  const request = user.api.post('/photos').attach('photo', await createJpegBytes(), 'photo.jpg');
  return (await request.expect(201)).body;
}
