// Draws the app's icons: `node scripts/draw-icons.mjs` in apps/mobile.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const GREEN = '#0F4A36';
const LIME = '#D8F35A';

const ball = (share, felt, seam) => `<g transform="scale(${share}) rotate(35)">
    <circle r="50" fill="${felt}"/>
    <path d="M-37-36a46 46 0 0 1 0 72M37-36a46 46 0 0 0 0 72" fill="none" stroke="${seam}" stroke-width="7"/>
  </g>`;

/** A ball that fills `share` of the square. Android crops an icon to its middle, so needs less. */
const icon = (
  share,
  corner = 0,
) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
  <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${GREEN}"/>
  ${ball(share, LIME, GREEN)}
</svg>
`;

/** Android shows only a notification icon's outline, so this one is white on nothing. */
const outline = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
  <mask id="ball" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
    ${ball(0.84, 'white', 'black')}
  </mask>
  <circle r="50" fill="white" mask="url(#ball)"/>
</svg>
`;

const png = (svg, size, file) =>
  sharp(Buffer.from(svg), { density: size }).resize(size).png({ palette: true }).toFile(file);

await Promise.all([
  writeFile('public/icons/icon.svg', icon(0.72, 22)),
  png(icon(0.62), 192, 'public/icons/icon-192.png'),
  png(icon(0.62), 512, 'public/icons/icon-512.png'),
  png(icon(0.62), 1024, 'assets/icon.png'),
  png(icon(0.44), 1024, 'assets/adaptive-icon.png'),
  png(outline, 96, 'assets/notification-icon.png'),
]);
