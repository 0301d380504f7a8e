// Draws the app's icons into app/assets with Chromium. Run it after changing the mark or the palette:
//   node --import tsx scripts/draw-icons.js
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import tokens from '../app/src/theme/tokens.ts';
import playwright from '../e2e/playwright.config.ts';
import { ROOT } from './files.js';

/** A payment card with a pulse running through it, as strokes on a square of 64. */
const MARK_PATH =
  'M19 17h26a7 7 0 0 1 7 7v16a7 7 0 0 1-7 7H19a7 7 0 0 1-7-7V24a7 7 0 0 1 7-7zM12 32h12l4.5-7 7 14 4.5-7h12';
const MARK_STROKE = 3.5;

const colors = tokens.PALETTES.light;

const tile = (radius) => `
  <linearGradient id="sky" x2="1" y2="1">
    <stop stop-color="${colors['hero-start']}"/><stop offset="1" stop-color="${colors['hero-end']}"/>
  </linearGradient>
  <rect width="64" height="64" rx="${radius}" fill="url(#sky)"/>`;

const glyph = `<path d="${MARK_PATH}" fill="none" stroke="${colors['on-hero']}" stroke-width="${MARK_STROKE}" stroke-linejoin="round"/>`;

const PICTURES = [
  // iOS rounds the corners itself.
  { file: 'icon.png', size: 1024, body: tile(0) + glyph },
  // Android crops its layer to a circle as small as 61% of the side.
  { file: 'adaptive-icon.png', size: 1024, body: glyph, viewBox: '-16 -16 96 96' },
  { file: 'splash.png', size: 512, body: tile(18) + glyph },
  { file: 'favicon.png', size: 96, body: tile(18) + glyph },
];

const browser = await chromium.launch(playwright.use.launchOptions);
for (const { file, size, body, viewBox = '0 0 64 64' } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<svg viewBox="${viewBox}" style="position:fixed;inset:0">${body}</svg>`);
  await page.screenshot({ path: join(ROOT, 'app/assets', file), omitBackground: true });
}
await browser.close();
