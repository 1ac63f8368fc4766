// `npm run icons`: draws the app's mark, a calendar page under a roof, into the PNG files of apps/mobile/assets/.
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium';

const [ACCENT, CARD, WOOD] = ['#A24E33', '#FFF8EC', '#6B4226'];
const DAY_COLOURS = ['#3D5F9E', '#E4D6BF', '#3F6C2D', '#E4D6BF', '#8A4468', '#E4D6BF'];

// On a canvas of 100, centred on the origin.
const HOUSE =
  'M-4.5-31.5a7 7 0 0 1 9 0L27.5-12a7 7 0 0 1 2.5 5.4V22a8 8 0 0 1-8 8H-22a8 8 0 0 1-8-8V-6.6a7 7 0 0 1 2.5-5.4Z';

function days(colourOf: (index: number) => string): string {
  return DAY_COLOURS.map(
    (_, index) =>
      `<circle cx="${((index % 3) - 1) * 15}" cy="${index < 3 ? 3 : 17}" r="4.6" fill="${colourOf(index)}"/>`,
  ).join('');
}

const rule = (colour: string): string => `<rect x="-11" y="-13" width="22" height="4" rx="2" fill="${colour}"/>`;

const MARK = `<path d="${HOUSE}" fill="${CARD}"/>${rule(WOOD)}${days((index) => DAY_COLOURS[index] ?? WOOD)}`;
const SILHOUETTE =
  `<mask id="holes"><path d="${HOUSE}" fill="#fff"/>${rule('#000')}${days(() => '#000')}</mask>` +
  `<path d="${HOUSE}" fill="#fff" mask="url(#holes)"/>`;

const scaled = (factor: number, shapes: string): string => `<g transform="scale(${factor})">${shapes}</g>`;
const tile = (radius: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${ACCENT}"/>`;

// Android crops adaptive icons and splash images to a circle, so those keep to the middle.
const PICTURES: Record<string, [size: number, shapes: string]> = {
  icon: [1024, tile(0) + MARK],
  'adaptive-icon': [432, scaled(0.68, MARK)],
  'adaptive-icon-mono': [432, scaled(0.68, SILHOUETTE)],
  'notification-icon': [96, scaled(1.4, SILHOUETTE)],
  splash: [640, tile(50) + scaled(0.85, MARK)],
  favicon: [64, tile(22) + scaled(1.15, MARK)],
};

async function drawAll(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="-50 -50 100 100">${shapes}</svg>`,
    );
    await page.screenshot({ path: `apps/mobile/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
