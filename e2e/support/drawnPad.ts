import sharp from 'sharp';

/** A photo of a ruled receipt pad on a table, filled in with pen scribbles. The same seed draws the same one. */
export function drawPad({ width = 1500, height = 2000, seed = 1 } = {}) {
  let state = seed;
  const random = (from, to) => from + ((state = (state * 48271) % 2147483647) / 2147483647) * (to - from);
  const point = (x, y) => `${x + random(0, 26)},${y + random(0, 34)}`;
  const letter = (x, y) => `M${point(x, y)} C${point(x, y)} ${point(x, y)} ${point(x, y)} L${point(x, y)}`;
  const word = (x, y, length) => Array.from({ length }, (_, index) => letter(x + index * 28, y)).join(' ');
  const rows = Array.from({ length: 11 }, (_, index) => 250 + index * 58);
  const writing = rows
    .slice(0, 6)
    .map((y) => `${word(130, y + 12, 4)} ${word(340, y + 12, 1)} ${word(460, y + 12, 5)}`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 750 1000" preserveAspectRatio="none">
    <rect width="750" height="1000" fill="#55614f"/>
    <g transform="rotate(${random(-4, 4)} 375 500)" fill="none">
      <rect x="90" y="60" width="570" height="880" fill="#e4e0d2"/>
      <path d="${rows.map((y) => `M115,${y} H635`).join(' ')} M115,250 V830 M310,250 V830 M430,250 V830 M635,250 V830" stroke="#5a7fb5" stroke-width="1.2"/>
      <path d="${word(250, 120, 8)} ${writing.join(' ')}" stroke="#22284a" stroke-width="2" stroke-linecap="round"/>
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
