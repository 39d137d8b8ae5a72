import { addAlpha, mixColors } from '../drawing/colors';
import { drawPetals, POINTED_PETAL_PATH } from '../drawing/petals';
import { packCircles, scatterPoints } from '../drawing/scatter';
import { toCirclePath } from '../drawing/surface';

// The fish faces right and curves around a center below it.
const BODY_PATH =
  'M170 22C160-30 70-62-10-52C-90-42-150 6-186 66C-130 28-80 26-10 36C60 46 150 72 170 22Z';
const FIN_PATHS = [
  'M-172 46C-220 56-270 80-292 128C-250 122-226 112-208 98C-206 126-194 152-172 172C-156 130-160 84-172 46Z',
  'M96-30C92-80 50-116 10-116C14-80 36-50 60-40Z',
  'M84 44C66 92 20 114-16 108C-4 74 22 48 48 38Z',
  'M-50-40C-66-68-96-76-120-68C-108-46-92-32-76-26Z',
];
const PAD_PATH = 'M0 0L98-18A100 100 0 1 0 98 18Z';
const SHADOW_COLOR = '#04182e40';
const WHITE = '#fff7ea';
const KOI_COLORS = [
  { bodyColor: '#f7791f', patchColors: [WHITE, '#22202e', '#e8452a'] },
  { bodyColor: WHITE, patchColors: ['#e8352a'] },
  { bodyColor: '#ffc233', patchColors: ['#f7921f', WHITE] },
];

const PALETTES = {
  teal: {
    water: '#07505f',
    light: '#2fc0b4',
    pads: ['#3f9c55', '#79bd55', '#22805a'],
    lily: '#f56f9f',
    fish: { count: 3, distance: 275, scale: 1.1 },
  },
  indigo: {
    water: '#101a4a',
    light: '#3f6fd1',
    pads: ['#1f6f70', '#35917f', '#1a5566'],
    lily: '#f3d9f2',
    fish: { count: 2, distance: 170, scale: 1.35 },
  },
  jade: {
    water: '#2f9c94',
    light: '#bff0d1',
    pads: ['#1c6b4a', '#35874a', '#8fbf45'],
    lily: '#f2558a',
    fish: { count: 5, distance: 290, scale: 0.85, rotation: -28 },
  },
};

function drawKoi({ surface, random }, { bodyColor, patchColors }) {
  surface.drawGroup({ x: 10, y: 24 }, () => surface.fillPath(BODY_PATH, SHADOW_COLOR));
  for (const path of FIN_PATHS) {
    surface.fillPath(path, addAlpha(mixColors(bodyColor, WHITE, 0.45), 0.85));
  }
  surface.strokePath(
    'M-178 58L-262 112M-180 62L-218 96M-178 62L-178 142M76-40L30-98M82-44L56-90M64 46L6 96M70 50L36 90',
    addAlpha(patchColors[0], 0.5),
    2,
  );
  surface.drawGroup({ clipPath: BODY_PATH }, () => {
    surface.fillPath(BODY_PATH, bodyColor);
    for (const x of [-125, -50, 35, 120]) {
      const color = random.pickItem(patchColors);
      for (let index = 0; index < 3; index += 1) {
        surface.fillCircle(
          x + random.getNumber(-18, 18),
          random.getNumber(-36, 26),
          random.getNumber(16, 30),
          color,
        );
      }
    }
    for (let column = 0; column < 17; column += 1) {
      const scalesPath = `M${-140 + column * 13} ${-64 + (column % 2) * 8}${'q-11 8 0 16'.repeat(8)}`;
      surface.strokePath(scalesPath, '#5a201c26', 1.2);
    }
  });
  surface.fillPath('M50-8Q-20-42-92 2Q-20-16 50-8Z', addAlpha(WHITE, 0.8));
  surface.fillCircle(142, -6, 5.5, '#1a1826');
  surface.fillCircle(132, 42, 5.5, '#1a1826');
}

function drawLilyPad({ surface, random, palette }, { x, y, radius }) {
  const color = random.pickItem(palette.pads);
  const transform = { x, y, scale: radius / 100, rotation: random.getNumber(0, 360) };
  surface.drawGroup({ ...transform, x: x + 8, y: y + 14 }, () =>
    surface.fillPath(PAD_PATH, SHADOW_COLOR),
  );
  surface.drawGroup(transform, () => {
    const veinColor = mixColors(color, '#f0ffc9', 0.3);
    surface.fillPath(PAD_PATH, veinColor);
    surface.drawGroup({ scale: 0.95 }, () => surface.fillPath(PAD_PATH, color));
    surface.drawRadially(11, () => surface.fillPath('M-4-2L-88 0L-4 2Z', veinColor));
    if (radius < 60 || random.getBoolean(0.4)) return;
    surface.drawGroup({ scale: 0.82 }, () =>
      drawPetals(surface, {
        path: POINTED_PETAL_PATH,
        petalCount: 10,
        ringCount: 3,
        color: palette.lily,
      }),
    );
    surface.fillCircle(0, 0, 14, '#ffc933');
  });
}

function drawPond(scene) {
  const { surface, random, palette } = scene;
  const { count, distance, scale, rotation } = palette.fish;
  const center = { x: surface.width / 2, y: surface.height / 2 };
  surface.fillRect(0, 0, surface.width, surface.height, palette.water);
  surface.drawGlow(center.x, center.y, 850, palette.light);
  for (const { x, y } of scatterPoints(scene, 220)) {
    const size = random.getNumber(10, 34);
    surface.fillEllipse(
      x,
      y,
      size,
      size * 0.7,
      random.pickItem(['#ffffff0d', '#04182e14']),
      random.getNumber(0, 180),
    );
  }
  surface.drawGroup({ ...center, rotation: random.getNumber(-50, -10) }, () => {
    for (const radius of [40, 80, 135, 210, 300, 410]) {
      surface.strokePath(toCirclePath(radius), '#ffffff26', 3);
    }
    const transform = { x: 50, y: -distance, scale, rotation };
    surface.drawRadially(count, (index) =>
      surface.drawGroup(transform, () => drawKoi(scene, KOI_COLORS[index % KOI_COLORS.length])),
    );
  });
  const obstacles = [{ ...center, radius: 390 }];
  for (const circle of packCircles(scene, {
    radii: [135, 95, 64, 36],
    attemptCount: 50,
    obstacles,
  })) {
    drawLilyPad(scene, circle);
  }
}

export const pond = { draw: drawPond, palettes: PALETTES };
