import path from 'node:path';
import { chromium } from '@playwright/test';
import { keyColor, PALETTES } from '@/theme/colors';
import { exitWith } from '../server/program';
import { chromiumPath } from '../test/support/chromium';
import { ROOT } from './expoExport';

const { dark, light } = PALETTES;

interface Icon {
  size: number;
  /** The mark's share of its full size: launchers crop icons to shapes of their own. */
  scale: number;
  ground?: 'square' | 'rounded';
  /** One colour for the whole mark. */
  ink?: string;
}

const ICONS: Record<string, Icon> = {
  'assets/icon.png': { size: 1024, scale: 1, ground: 'square' },
  'assets/adaptive-icon.png': { size: 1024, scale: 0.66 },
  'assets/monochrome-icon.png': { size: 1024, scale: 0.66, ink: 'white' },
  'assets/splash-dark.png': { size: 1024, scale: 1 },
  'assets/splash-light.png': { size: 1024, scale: 1, ink: light.accent },
  'assets/favicon.png': { size: 96, scale: 1.16, ground: 'rounded' },
  'public/icon-192.png': { size: 192, scale: 1, ground: 'rounded' },
  'public/icon-512.png': { size: 512, scale: 1, ground: 'rounded' },
  'public/icon-maskable.png': { size: 512, scale: 0.86, ground: 'square' },
  'public/apple-touch-icon.png': { size: 180, scale: 1, ground: 'square' },
};

// A set's spine in the shape of a b: solid where it is proven, and a guess to close the loop.
const PROVEN = 'M312 232 V 604 A 208 208 0 1 0 624 424';
const GUESSED = 'M624 424 A 208 208 0 0 0 312 604';
const DOTS = [
  { x: 312, y: 232, color: keyColor('8A') },
  { x: 312, y: 604, color: keyColor('9A') },
  { x: 624, y: 424, color: keyColor('11A') },
];

function draw({ size, scale, ground, ink }: Icon): string {
  const dots = (radius: number, fill?: string): string =>
    DOTS.map(
      ({ x, y, color }) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill ?? color}"/>`,
    ).join('');
  return `
    <svg width="${size}" height="${size}" viewBox="0 0 1024 1024">
      <mask id="gaps" maskUnits="userSpaceOnUse"><rect width="1024" height="1024" fill="white"/>${dots(94, 'black')}</mask>
      <rect width="1024" height="1024" rx="${ground === 'rounded' ? 228 : 0}" fill="${ground ? dark.ground : 'none'}"/>
      <g transform="translate(512 512) scale(${scale}) translate(-506 -508)">
        <g mask="url(#gaps)" fill="none" stroke-width="60">
          <path d="${PROVEN}" stroke="${ink ?? dark.accent}"/>
          <path d="${GUESSED}" stroke="${ink ?? dark.secondary}" stroke-width="48" stroke-linecap="round"
            stroke-dasharray="0 68 0 999" stroke-dashoffset="-128"/>
        </g>
        ${dots(74, ink)}
      </g>
    </svg>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  for (const [file, icon] of Object.entries(ICONS)) {
    await page.setContent(draw(icon));
    await page
      .locator('svg')
      .screenshot({ path: path.join(ROOT, file), omitBackground: icon.ground !== 'square' });
  }
  await browser.close();
}

main().catch(exitWith);
