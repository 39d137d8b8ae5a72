import { addAlpha, mixColors } from '../drawing/colors';
import { createHill, drawPine } from '../drawing/land';
import { drawSky } from '../drawing/sky';
import { toPolygonPath } from '../drawing/surface';
import { drawWater } from '../drawing/water';

const WATER_Y = 700;

const PALETTES = {
  summer: {
    sky: ['#1f86d6', '#7ccbf0', '#e6f7f5'],
    cloud: '#ffffff',
    water: '#06a3ad',
    rock: '#7f93b8',
    shadow: '#1f3a78',
    snow: '#ffffff',
    trees: ['#17604a', '#2a7d4f', '#4f9a4a'],
    peakY: 130,
  },
  dawn: {
    sky: ['#5a55a8', '#e58aa8', '#ffd9a8'],
    cloud: '#ffd6cc',
    water: '#4a4796',
    sun: { xRatio: 0.26, y: 270, radius: 80, color: '#fff2cf' },
    rock: '#c9709a',
    shadow: '#35307f',
    snow: '#ffe6dc',
    trees: ['#262a5c', '#34366f'],
    peakY: 160,
  },
  autumn: {
    sky: ['#1f7f92', '#8fcfc4', '#ffeebf'],
    cloud: '#fff6dc',
    water: '#12607a',
    sun: { xRatio: 0.7, y: 210, radius: 70, color: '#fff6d0' },
    rock: '#b8907f',
    shadow: '#2c3f66',
    snow: '#fff8ea',
    trees: ['#f2a922', '#e0761f', '#f7c940', '#2a5a4a'],
    peakY: 150,
  },
  greenAurora: {
    sky: ['#060d2e', '#0d2f55', '#1f8585'],
    isNight: true,
    water: '#071c3f',
    aurora: ['#7a5cff', '#3dffb0'],
    rock: '#3a6490',
    shadow: '#08163f',
    snow: '#c9f2ee',
    trees: ['#07202f', '#0c3340'],
    peakY: 370,
  },
  pinkAurora: {
    sky: ['#120a38', '#35206f', '#b0559c'],
    isNight: true,
    water: '#190f47',
    aurora: ['#3fb8ff', '#ff7ac4'],
    rock: '#6a5aa8',
    shadow: '#1a1150',
    snow: '#f7dcf7',
    trees: ['#140f38', '#201a50'],
    peakY: 400,
  },
};

function drawAurora({ surface, random, palette }) {
  const [upperColor, lowerColor] = palette.aurora;
  const colors = [
    addAlpha(upperColor, 0),
    addAlpha(upperColor, 0.16),
    addAlpha(lowerColor, 0.24),
    addAlpha(lowerColor, 0.75),
    addAlpha(lowerColor, 0),
  ];
  const gradient = surface.createGradient(-210, 70, colors);
  for (const baseY of [190, 350]) {
    const phase = random.getNumber(0, 10);
    for (let x = -6; x < surface.width; x += 4) {
      const y = baseY + 85 * Math.sin(x / 210 + phase) + 26 * Math.sin(x / 67 + phase);
      surface.drawGroup({ x, y, scale: random.getNumber(0.8, 1.2), alpha: 0.7 }, () =>
        surface.fillRect(0, -210, 8, 280, gradient),
      );
    }
  }
}

/** Returns a jagged line of `[x, y]` points from the origin to (`endX`, `endY`). */
function createSlope(random, endX, endY) {
  const points = [[0, 0]];
  for (let step = 1; step <= 9; step += 1) {
    const jitter = (step % 2 ? 1 : -1) * random.getNumber(0, endY / 20);
    points.push([(endX * step) / 9 + jitter, (endY * step) / 9]);
  }
  return points;
}

function drawPeak({ surface, random, palette }, x, y) {
  const height = WATER_Y - y;
  const leftSlope = createSlope(random, -height * 1.05, height).reverse();
  const rightSlope = createSlope(random, height * 1.05, height);
  const outlinePath = toPolygonPath([...leftSlope, ...rightSlope]);
  surface.drawGroup({ x, y, clipPath: outlinePath }, () => {
    surface.fillPath(outlinePath, palette.rock);
    const snowLine = Array.from({ length: 21 }, (_, index) => [
      (index - 10) * height * (index % 2 ? 0.065 : 0.055),
      height * (index % 2 ? random.getNumber(0.4, 0.56) : random.getNumber(0.28, 0.38)),
    ]);
    surface.fillPath(toPolygonPath([[-height, 0], ...snowLine, [height, 0]]), palette.snow);
    const ridge = createSlope(random, height * 0.2, height);
    surface.fillPath(
      toPolygonPath([...ridge, [height * 2, height], [height, 0]]),
      addAlpha(palette.shadow, 0.45),
    );
    for (const [startX, startY] of [...leftSlope, ...ridge]) {
      const length = startY * random.getNumber(0.4, 0.9);
      const gullyPath = `M${startX} ${startY}l${-length * 0.3} ${length}l${length * 0.35} ${-length * 0.45}Z`;
      surface.fillPath(gullyPath, addAlpha(palette.shadow, 0.22));
    }
    const hazeColors = [0, 0.7].map((alpha) => addAlpha(palette.sky.at(-1), alpha));
    surface.fillPath(outlinePath, surface.createGradient(height * 0.5, height, hazeColors));
  });
}

function drawShore(scene) {
  const { surface, random, palette } = scene;
  for (const { baseY, hazeRatio, scale } of [
    { baseY: 655, hazeRatio: 0.4, scale: 0.45 },
    { baseY: 690, hazeRatio: 0.08, scale: 0.7 },
  ]) {
    const hill = createHill(scene, baseY, hazeRatio * 60);
    const colors = palette.trees.map((color) => mixColors(color, palette.sky.at(-1), hazeRatio));
    surface.fillPath(hill.path, colors[0]);
    for (let x = 0; x < surface.width; x += random.getNumber(10, 30)) {
      drawPine(
        scene,
        { x, y: hill.getY(x) + 6, scale: scale * random.getNumber(0.6, 1.3) },
        random.pickItem(colors),
      );
    }
  }
}

function drawCabin({ surface, palette }, x) {
  surface.drawGroup({ x, y: WATER_Y - 2 }, () => {
    if (palette.isNight) surface.drawGlow(0, -24, 130, '#ffb347');
    surface.fillPath('M-56 0V-44L-26-76L4-44H62V0Z', '#c4372f');
    surface.fillPath('M-28-82H42L72-42H4L-26-72L-58-38L-65-44Z', palette.snow);
    for (const left of [-35, 12, 38]) surface.fillRect(left, -33, 16, 19, '#ffdf85');
  });
}

function drawMountains(scene) {
  const { surface, random, palette } = scene;
  const { width } = surface;
  drawSky(scene, WATER_Y - 120);
  if (palette.aurora) drawAurora(scene);
  for (let x = 60; x < width + 100; x += random.getNumber(230, 330)) {
    drawPeak(scene, x, palette.peakY + random.getNumber(90, 200));
  }
  drawPeak(scene, width * random.getNumber(0.42, 0.6), palette.peakY);
  drawShore(scene);
  drawCabin(scene, width * random.getNumber(0.4, 0.65));
  drawWater(scene, WATER_Y);
  for (const [inset, scale] of [
    [250, 1.7],
    [185, 2.6],
    [105, 3.6],
    [15, 4.8],
  ]) {
    for (const x of [inset, width - inset]) {
      const color = mixColors(random.pickItem(palette.trees), '#0a1630', 0.15);
      drawPine(
        scene,
        { x, y: 1040, scale: scale * random.getNumber(0.9, 1.2), scaleX: scale * 0.8 },
        color,
      );
    }
  }
}

export const mountains = { draw: drawMountains, palettes: PALETTES };
