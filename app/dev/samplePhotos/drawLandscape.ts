import { createRandom, type Random } from '../generators/random';
import type { ImageSize } from './catalog';

type Palette = {
  sky: [top: string, horizon: string];
  sun: string;
  /** From the farthest ridge to the nearest. */
  ridges: string[];
  water?: string;
};

const PALETTES: Record<string, Palette> = {
  morning: {
    sky: ['#6FB1EA', '#FBE9CF'],
    sun: '#FFFBEF',
    ridges: ['#9DB5D3', '#6F90B8', '#456A93', '#24425F'],
    water: '#8DB9DD',
  },
  sunset: {
    sky: ['#F2845C', '#FFDC9A'],
    sun: '#FFF4D9',
    ridges: ['#E0917B', '#B9636B', '#7C4463', '#3F2A49'],
  },
  forest: {
    sky: ['#97D3D3', '#F0F8E6'],
    sun: '#FFFFFF',
    ridges: ['#A5D0B8', '#72B397', '#44876C', '#1F523F'],
  },
  dusk: {
    sky: ['#33408A', '#EE9F9B'],
    sun: '#FBE6E4',
    ridges: ['#8C74A8', '#5C5896', '#3A3970', '#1D1F42'],
    water: '#A77FA6',
  },
  coast: {
    sky: ['#58B8EC', '#E6F6FB'],
    sun: '#FFFFFF',
    ridges: ['#C9CDBF', '#DDBC8A', '#A99A62', '#3F6B52'],
    water: '#2BA3C6',
  },
  mist: {
    sky: ['#BFCEDA', '#F4F3EF'],
    sun: '#FFFFFF',
    ridges: ['#BAC8D2', '#90A6B5', '#5F7B8C', '#324C59'],
  },
  autumn: {
    sky: ['#8FC2D4', '#FCE8BE'],
    sun: '#FFF9E6',
    ridges: ['#DDBF93', '#D3994F', '#AE5F32', '#5C3226'],
  },
  night: {
    sky: ['#0B1433', '#35558A'],
    sun: '#EEF3FF',
    ridges: ['#2F4877', '#21355F', '#152445', '#091226'],
    water: '#2C4A7C',
  },
  glacier: {
    sky: ['#3F8FDB', '#D6ECFA'],
    sun: '#FFFFFF',
    ridges: ['#F4F8FC', '#B5CDE4', '#7398BF', '#2F5273'],
  },
  dawn: {
    sky: ['#A9A4DB', '#FFD9BE'],
    sun: '#FFF6E8',
    ridges: ['#D3AEC0', '#A58BB2', '#6F6695', '#373A5E'],
    water: '#E3BCC0',
  },
};

// The drawing is 1000 units square and is cropped to the picture's aspect ratio.
const CANVAS_SIZE = 1000;
const WATERLINE_Y = 660;
const RIDGE_BASE_Y = [500, 575, 650, 800];

/** Midpoint displacement: each round halves the spacing and the roughness. */
function generateRidgeHeights(baseY: number, amplitude: number, random: Random): number[] {
  let heights = Array.from({ length: 6 }, (_, index) => {
    return baseY + (index % 2 === 0 ? 1 : -1) * random.getNumber(-amplitude / 3, amplitude);
  });
  for (let roughness = amplitude / 2; heights.length < 80; roughness /= 2) {
    heights = heights.flatMap((height, index, all) => {
      const next = all[index + 1];
      return next === undefined
        ? [height]
        : [height, (height + next) / 2 + random.getNumber(-roughness, roughness)];
    });
  }
  return heights;
}

function drawPine(x: number, groundY: number, height: number): string {
  const tiers = [0, 1, 2, 3].map((tier) => {
    const topY = groundY - height * (1 - tier * 0.2);
    const halfWidth = height * (0.1 + tier * 0.045);
    return `M${x} ${topY}l${halfWidth} ${height * 0.42}h${-2 * halfWidth}z`;
  });
  return tiers.join('');
}

function drawRidge(palette: Palette, index: number, random: Random): string {
  const isNearest = index === palette.ridges.length - 1;
  const heights = generateRidgeHeights(RIDGE_BASE_Y[index] ?? 0, 95 - index * 22, random);
  const getX = (heightIndex: number) => (heightIndex * CANVAS_SIZE) / (heights.length - 1);
  const outline = heights.map((y, heightIndex) => `L${getX(heightIndex)} ${y}`).join('');
  const pines = heights.map((y, heightIndex) => {
    const edgeProximity = Math.abs(getX(heightIndex) / CANVAS_SIZE - 0.5) * 2;
    const hasPine = isNearest && random.getNumber(0.25, 1.5) < edgeProximity;
    return hasPine ? drawPine(getX(heightIndex), y + 6, random.getNumber(50, 135)) : '';
  });
  const ridgePath = `M0 ${CANVAS_SIZE}${outline}V${CANVAS_SIZE}z`;
  const haze = isNearest ? '' : `<path d="${ridgePath}" fill="url(#haze)"/>`;
  return `<g fill="${palette.ridges[index]}"><path d="${ridgePath}"/><path d="${pines.join('')}"/></g>${haze}`;
}

function drawWater(color: string, sunX: number, random: Random): string {
  const ripples = Array.from({ length: 9 }, (_, index) => {
    const width = random.getNumber(40, 90) + index * 9;
    const x = sunX - width / 2 + random.getNumber(-18, 18);
    return `<rect x="${x}" y="${WATERLINE_Y + 12 + index * 14}" width="${width}" height="3" rx="1.5"/>`;
  });
  return `<rect y="${WATERLINE_Y}" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="${color}"/>
    <g fill="#FFFFFF" opacity="0.4">${ripples.join('')}</g>`;
}

/** Returns an SVG document. `name` selects the palette and `seed` the shapes. */
export function drawLandscape(name: string, seed: number, size: ImageSize): string {
  const palette = PALETTES[name];
  if (palette === undefined) {
    throw new Error(`name must be one of ${Object.keys(PALETTES).join(', ')}, received ${name}`);
  }
  const random = createRandom(seed);
  const sunX = random.getNumber(280, 620);
  const sunY = random.getNumber(290, 360);
  const layers = palette.ridges.map((_, index) => drawRidge(palette, index, random));
  layers.splice(-1, 0, palette.water ? drawWater(palette.water, sunX, random) : '');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.widthPx}" height="${size.heightPx}"
      viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0.1" stop-color="${palette.sky[0]}"/>
      <stop offset="0.55" stop-color="${palette.sky[1]}"/>
    </linearGradient>
    <linearGradient id="haze" x2="0" y2="1">
      <stop stop-color="${palette.sky[1]}" stop-opacity="0"/>
      <stop offset="0.6" stop-color="${palette.sky[1]}" stop-opacity="0.4"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${palette.sun}" stop-opacity="0.55"/>
      <stop offset="1" stop-color="${palette.sun}" stop-opacity="0"/>
    </radialGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="${sunY}" r="190" fill="url(#glow)"/>
    <circle cx="${sunX}" cy="${sunY}" r="46" fill="${palette.sun}"/>
    ${layers.join('')}
  </svg>`;
}
