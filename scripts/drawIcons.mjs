// Draws the app's icon, splash and favicon into mobile/assets, and the web app's icons into mobile/public.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const RED = '#D62828';
const PIN = 'M50 92C39 78 18 62 18 40a32 32 0 0 1 64 0c0 22-21 38-32 52z';
const PULSE = 'M28 42h10l6-15 11 29 6-14h11';

/** A map pin with a heartbeat in it, in a box of 100. */
function mark(fill, scale) {
  return `<mask id="pulse"><path d="${PIN}" fill="white"/>
      <path d="${PULSE}" fill="none" stroke="black" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/></mask>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <rect width="100" height="100" fill="${fill}" mask="url(#pulse)"/></g>`;
}

const tile = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${RED}"/>`;

const PICTURES = [
  { name: 'assets/icon', side: 1024, drawing: tile(0) + mark('white', 0.78) },
  // Android may crop all but the middle 61%.
  { name: 'assets/adaptive-icon', side: 1024, drawing: mark('white', 0.56) },
  { name: 'assets/splash', side: 512, drawing: mark('white', 1) },
  { name: 'assets/favicon', side: 96, drawing: tile(22) + mark('white', 0.9) },
  { name: 'public/icons/192', side: 192, drawing: tile(22) + mark('white', 0.78) },
  { name: 'public/icons/512', side: 512, drawing: tile(22) + mark('white', 0.78) },
  { name: 'public/icons/maskable', side: 512, drawing: tile(0) + mark('white', 0.7) },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' });
for (const { name, side, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${drawing}</svg>`,
  );
  const path = fileURLToPath(new URL(`../mobile/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
