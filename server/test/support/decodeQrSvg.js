import jsQR from 'jsqr';

const PIXELS_PER_MODULE = 4;
const BYTES_PER_PIXEL = 4;

/** Rasterises and decodes the QR code in `html`, whose SVG path consists of horizontal lines. */
export function decodeQrSvg(html) {
  const [, moduleCount, pathData] = /viewBox="0 0 (\d+) \1".*stroke="#000000" d="(.*?)"/.exec(html);
  const width = moduleCount * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(width * width * BYTES_PER_PIXEL).fill(255);

  function drawLine(column, row, length) {
    for (let y = row * PIXELS_PER_MODULE; y < (row + 1) * PIXELS_PER_MODULE; y++) {
      const offset = (y * width + column * PIXELS_PER_MODULE) * BYTES_PER_PIXEL;
      pixels.fill(0, offset, offset + length * PIXELS_PER_MODULE * BYTES_PER_PIXEL);
    }
  }

  let column = 0;
  let row = 0;
  for (const [, command, x, y] of pathData.matchAll(/([Mmh])(\d+) ?([\d.]*)/g)) {
    if (command === 'M') {
      column = 0;
      row = Math.floor(y);
    } else if (command === 'h') {
      drawLine(column, row, Number(x));
    }
    column += Number(x);
  }
  return jsQR(pixels, width, width).data;
}
