import sharp from 'sharp';

const SIZE_PIXELS = 480;

/** Every drawing uses a canvas of 200 by 200 units. */
const VIEW_BOXES = { whole: '0 0 200 200', detail: '35 55 110 110' };
export type PictureView = keyof typeof VIEW_BOXES;

const CYLINDER_STOPS = `
  <stop offset="0" stop-opacity="0.2"/><stop offset="0.12" stop-opacity="0"/>
  <stop offset="0.12" stop-color="#FFF" stop-opacity="0"/><stop offset="0.28" stop-color="#FFF" stop-opacity="0.34"/>
  <stop offset="0.5" stop-color="#FFF" stop-opacity="0"/>
  <stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.42"/>`;

const BACKGROUND = `
  <defs>
    <linearGradient id="standing">${CYLINDER_STOPS}</linearGradient>
    <linearGradient id="lying" x2="0" y2="1">${CYLINDER_STOPS}</linearGradient>
    <linearGradient id="gloss" y2="1">
      <stop stop-color="#FFF" stop-opacity="0.3"/><stop offset="0.5" stop-color="#FFF" stop-opacity="0"/>
      <stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.2"/>
    </linearGradient>
    <radialGradient id="shadow"><stop offset="0.4" stop-opacity="0.34"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <linearGradient id="background" x2="0" y2="1"><stop stop-color="#E9EEF4"/><stop offset="1" stop-color="#C6D0DC"/></linearGradient>
  </defs>
  <rect width="200" height="200" fill="url(#background)"/>`;

export async function renderPicture(
  shapes: string,
  fileName: string,
  view: PictureView = 'whole',
): Promise<File> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PIXELS}" height="${SIZE_PIXELS}" viewBox="${VIEW_BOXES[view]}">${BACKGROUND}${shapes}</svg>`;
  const content = await sharp(Buffer.from(svg)).jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();
  return new File([new Uint8Array(content)], fileName);
}
