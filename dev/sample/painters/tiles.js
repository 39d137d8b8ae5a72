import { POINTED_PETAL_PATH, ROUND_PETAL_PATH } from '../drawing/petals';

const TILE_SIZE = 250;
const TILE_GAP = 5;

// A motif is a list of shapes, each repeated around the center of a tile that spans -100 to 100.
const MOTIFS = [
  [
    { count: 4, path: 'M100 100H52A48 48 0 0 1 100 52Z' },
    { count: 8, path: POINTED_PETAL_PATH, scale: 0.92 },
    { count: 8, path: POINTED_PETAL_PATH, scale: 0.5 },
  ],
  [
    { count: 4, path: 'M0 0V-50L50-100V-50ZM0 0H50L100-50H50Z' },
    { count: 4, path: 'M0 0V-50L50-100V-50Z' },
    { count: 4, path: 'M62 62H90V90H62Z' },
  ],
  [
    { count: 4, path: 'M100 100H0A100 100 0 0 0 100 0Z' },
    { count: 4, path: ROUND_PETAL_PATH, scale: 0.84 },
    { count: 4, path: POINTED_PETAL_PATH, scale: 0.66 },
  ],
  [
    { count: 4, path: 'M100 100H40L100 40Z' },
    { count: 16, path: 'M-11-52L0-92L11-52L0-44Z' },
    { count: 8, path: ROUND_PETAL_PATH, scale: 0.38 },
  ],
  [
    { count: 4, path: 'M0-100A100 100 0 0 1 100 0A100 100 0 0 1 0-100Z' },
    { count: 4, path: 'M0-14L-15-32L0-58L15-32Z' },
    { count: 4, path: 'M100 100H70A30 30 0 0 1 100 70Z' },
  ],
];

const PALETTES = {
  cobalt: { light: '#fbf6e9', dark: '#12357f', accents: ['#1f5fc4', '#5fa8e0', '#f2b52e'] },
  quilt: {
    light: '#fcefd6',
    dark: '#5a2340',
    accents: ['#d9453a', '#f0a532', '#2f8f85', '#ee8f8a'],
  },
  emerald: {
    light: '#f5ecd2',
    dark: '#0c3538',
    accents: ['#12806a', '#d9a53a', '#6fc0a3', '#d9683f'],
  },
};

function drawTile({ surface, random, palette }, motif, isDark) {
  const { light, dark, accents } = palette;
  const colorOffset = random.getInteger(0, accents.length - 1);
  surface.fillRect(-100, -100, 200, 200, isDark ? dark : light);
  motif.forEach(({ count, path, scale }, index) => {
    const color = accents[(colorOffset + index) % accents.length];
    surface.drawGroup({ scale }, () =>
      surface.drawRadially(count, () => surface.fillPath(path, color)),
    );
  });
  surface.fillCircle(0, 0, 11, isDark ? light : dark);
}

function drawTiles(scene) {
  const { surface, random, palette } = scene;
  surface.fillRect(0, 0, surface.width, surface.height, palette.light);
  const columnCount = Math.round(surface.width / TILE_SIZE);
  // Tiles stretch slightly so that none is cut off at the right edge.
  const tileWidth = surface.width / columnCount;
  for (let row = 0; row * TILE_SIZE < surface.height; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const transform = {
        x: (column + 0.5) * tileWidth,
        y: (row + 0.5) * TILE_SIZE,
        scale: (TILE_SIZE - TILE_GAP) / 200,
        scaleX: (tileWidth - TILE_GAP) / 200,
      };
      surface.drawGroup(transform, () =>
        drawTile(scene, random.pickItem(MOTIFS), (row + column) % 2 === 0),
      );
    }
  }
}

export const tiles = { draw: drawTiles, palettes: PALETTES };
