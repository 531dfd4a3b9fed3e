import path from 'node:path';

import { Command } from 'commander';

import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme/tokens';
import { launchChromium } from '../browser/launchChromium';
import { runCommand } from './runCommand';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const CANVAS_SIZE_PX = 1024;
const PIN_CENTER = { x: 628, y: 316 };

// A launcher may mask an adaptive icon to a circle of 61% of the canvas.
const ADAPTIVE_SCALE = 0.62;

type Background = { top: string; bottom: string; contour: string };

const LIGHT_BACKGROUND: Background = { top: '#12A278', bottom: '#064A38', contour: '#FFFFFF' };
const DARK_BACKGROUND: Background = {
  top: DARK_THEME.colors.field,
  bottom: DARK_THEME.colors.background,
  contour: DARK_THEME.colors.accent,
};

function scaleAboutCenter(content: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${content}</g>`;
}

/** One closed contour line of a hill whose summit is the pin. */
function drawContour(radius: number): string {
  const points = Array.from({ length: 180 }, (_, index) => {
    const angle = (index / 180) * 2 * Math.PI;
    const distortion =
      0.07 * Math.sin(3 * angle + radius / 260) + 0.035 * Math.sin(5 * angle - radius / 170);
    const distance = radius * (1 + distortion * Math.min(1, radius / 420));
    return `${PIN_CENTER.x + distance * Math.cos(angle)},${PIN_CENTER.y + distance * Math.sin(angle)}`;
  });
  return `<polygon points="${points.join(' ')}"/>`;
}

/** Extends beyond the canvas, so that it still fills the canvas at `ADAPTIVE_SCALE`. */
function drawBackground({ top, bottom, contour }: Background): string {
  const contours = Array.from({ length: 13 }, (_, index) => drawContour(205 + index * 104));
  return `
    <linearGradient id="ground" gradientUnits="userSpaceOnUse" x1="820" y1="0" x2="260" y2="1024">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
    </linearGradient>
    <rect x="-512" y="-512" width="2048" height="2048" fill="url(#ground)"/>
    <g fill="none" stroke="${contour}" stroke-opacity="0.1" stroke-width="7">${contours.join('')}</g>`;
}

/** A winding track from a start ring to a map pin. */
function drawTrack(startColor: string, endColor: string): string {
  return `
    <linearGradient id="track" gradientUnits="userSpaceOnUse" x1="0" y1="800" x2="0" y2="480">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <g fill="none" stroke="url(#track)" stroke-linecap="round">
      <path d="M374 778H654a72 72 0 0 0 0-144H370a68 68 0 0 1 0-136H488" stroke-width="54"/>
      <circle cx="314" cy="778" r="50" stroke-width="40"/>
    </g>
    <path transform="translate(${PIN_CENTER.x} ${PIN_CENTER.y})" fill="${endColor}" fill-rule="evenodd"
      d="M-16 202C-62 158-140 84-140 0a140 140 0 0 1 280 0C140 84 62 158 16 202q-16 15-32 0Z
         M-54 0a54 54 0 0 0 108 0a54 54 0 0 0-108 0Z"/>`;
}

const LIGHT_TRACK = drawTrack('#7FEDC4', '#FFFFFF');
const DARK_TRACK = drawTrack('#1FA878', '#6BEBBB');
const WHITE_TRACK = drawTrack('#FFFFFF', '#FFFFFF');

const IMAGES: Record<string, string> = {
  icon: drawBackground(LIGHT_BACKGROUND) + LIGHT_TRACK,
  'icon-dark': drawBackground(DARK_BACKGROUND) + DARK_TRACK,
  'adaptive-background': scaleAboutCenter(drawBackground(LIGHT_BACKGROUND), ADAPTIVE_SCALE),
  'adaptive-foreground': scaleAboutCenter(LIGHT_TRACK, ADAPTIVE_SCALE),
  'adaptive-monochrome': scaleAboutCenter(WHITE_TRACK, ADAPTIVE_SCALE),
  'notification-icon': scaleAboutCenter(WHITE_TRACK, 1.45),
  'splash-light': drawTrack('#12A278', LIGHT_THEME.colors.accent),
  'splash-dark': DARK_TRACK,
};

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      viewport: { width: CANVAS_SIZE_PX, height: CANVAS_SIZE_PX },
    });
    for (const [name, content] of Object.entries(IMAGES)) {
      await page.setContent(
        `<body style="margin:0"><svg viewBox="0 0 1024 1024" display="block">${content}</svg>`,
      );
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

runCommand(
  new Command('generate:icons')
    .description('Draws the app icons and splash images in app/assets.')
    .action(generateIcons),
);
