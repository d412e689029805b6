import { create as encode } from 'qrcode';

// Scanners need this many blank squares around the code.
const MARGIN = 4;

/** A QR code as an SVG path, with the most error correction, for a cracked screen in the sun. */
export function qrDrawing(code: string) {
  const { size, data } = encode(code, { errorCorrectionLevel: 'H' }).modules;
  const square = (at: number) =>
    `M${MARGIN + (at % size)} ${MARGIN + Math.floor(at / size)}h1v1h-1z`;
  const path = Array.from(data, (isDark, at) => (isDark ? square(at) : '')).join('');
  const span = size + 2 * MARGIN;
  return { path, viewBox: `0 0 ${span} ${span}` };
}
