import sharp from 'sharp';

/** A disc on a clear ground. */
export function discPicture(side: number, color: string): Promise<Buffer> {
  const disc = `<circle cx="50%" cy="50%" r="45%" fill="${color}"/>`;
  return sharp(Buffer.from(`<svg width="${side}" height="${side}">${disc}</svg>`))
    .png()
    .toBuffer();
}

/** The size of a picture, and its colours at the centre and near the top edge. */
export async function inspectPicture(picture: Buffer | string) {
  const { width, hasAlpha } = await sharp(picture).metadata();
  const pixels = await sharp(picture).ensureAlpha().raw().toBuffer();
  const colorAt = (row: number) => {
    const start = (row * width + width / 2) * 4;
    return `#${pixels.toString('hex', start, start + 3)}`;
  };
  return { width, hasAlpha, centre: colorAt(width / 2), edge: colorAt(2) };
}
