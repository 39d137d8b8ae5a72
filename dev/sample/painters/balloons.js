import { mixColors } from '../drawing/colors';
import { createHill } from '../drawing/land';
import { drawSky } from '../drawing/sky';

const ENVELOPE_PATH =
  'M-18 122C-40 88-100 56-100-6C-100-66-54-102 0-102C54-102 100-66 100-6C100 56 40 88 18 122Z';
const CANVAS_COLOR = '#fff5e0';
// Farthest first.
const BALLOONS = [
  { xRatio: 0.55, y: 560, scale: 0.3 },
  { xRatio: 0.93, y: 130, scale: 0.42 },
  { xRatio: 0.6, y: 120, scale: 0.5 },
  { xRatio: 0.08, y: 170, scale: 0.58 },
  { xRatio: 0.12, y: 490, scale: 0.8 },
  { xRatio: 0.78, y: 410, scale: 1.35 },
  { xRatio: 0.36, y: 275, scale: 2.1 },
];

const PALETTES = {
  morning: {
    sky: ['#2f9fd9', '#9fdcea', '#fff5d1'],
    cloud: '#ffffff',
    fields: ['#5fa88f', '#9cc44f', '#f2c53d', '#3f9450'],
    tree: '#1a5540',
    fabrics: ['#e8383f', '#ffb62e', '#12808f', '#f2702f', '#27408b'],
  },
  lavender: {
    sky: ['#7a6fc9', '#f5a3b0', '#ffe3a8'],
    cloud: '#ffe9dc',
    sun: { xRatio: 0.7, y: 660, radius: 86, color: '#fff6d6' },
    fields: ['#9a7fc0', '#e8b45a', '#8f62c9', '#6a3fae'],
    tree: '#2c3552',
    fabrics: ['#d92f6f', '#1f8f9c', '#ffb03a', '#4f3a9c'],
  },
  sunset: {
    sky: ['#17506b', '#e0805a', '#ffd36f'],
    cloud: '#ffc98f',
    sun: { xRatio: 0.42, y: 660, radius: 120, color: '#fff3c0' },
    fields: ['#c9644a', '#e08f35', '#b0402f', '#6f2a3a'],
    tree: '#33202f',
    fabrics: ['#0f6f7f', '#d9352f', '#1f2f5c', '#f7b02e'],
    isMirrored: true,
  },
};

function drawFields(scene) {
  const { surface, random, palette } = scene;
  palette.fields.forEach((fieldColor, index) => {
    const baseY = 710 + index * 66;
    const hill = createHill(scene, baseY, 32);
    const hazeRatio = 0.36 - index * 0.12;
    const color = mixColors(fieldColor, palette.sky.at(-1), hazeRatio);
    const vanishingX = random.getNumber(0, surface.width);
    surface.fillPath(hill.path, color);
    surface.drawGroup({ clipPath: hill.path, alpha: index * 0.08 }, () => {
      for (let x = -2400; x < surface.width + 2400; x += 130) {
        surface.fillPath(`M${vanishingX} ${baseY - 130}L${x} ${baseY + 150}h56Z`, palette.tree);
      }
    });
    const treeColor = mixColors(palette.tree, palette.sky.at(-1), hazeRatio);
    for (let x = 30; x < surface.width; x += random.pickItem([22, 28, 34, 330])) {
      surface.drawGroup(
        { x, y: hill.getY(x) + 5, scale: random.getNumber(0.3, 0.5) + index * 0.17 },
        () => surface.fillPath('M-5 0C-22-20-10-70 0-100C10-70 22-20 5 0Z', treeColor),
      );
    }
  });
}

function drawBalloon(surface, [mainColor, bandColor], hasBand) {
  surface.strokePath('M-18 122L-12 150M18 122L12 150M-6 122L-4 150M6 122L4 150', '#4a3028', 1.4);
  surface.fillPath('M-15 148H15L12 170H-12Z', '#9c6235');
  surface.strokePath('M-15 149H15', '#5c3822', 4);
  surface.fillEllipse(0, 132, 4, 10, '#ffc93f');
  surface.drawGroup({ clipPath: ENVELOPE_PATH }, () => {
    // Narrower copies of the envelope form its vertical panels.
    [1, 0.9, 0.7, 0.44, 0.15].forEach((scaleX, index) => {
      surface.drawGroup({ scaleX }, () =>
        surface.fillPath(ENVELOPE_PATH, index % 2 ? CANVAS_COLOR : mainColor),
      );
    });
    if (hasBand) {
      const zigzagPath = `M-116 2${'l14.5 15l14.5-15'.repeat(8)}`;
      surface.strokePath(zigzagPath, CANVAS_COLOR, 36);
      surface.strokePath(zigzagPath, bandColor, 26);
    }
    surface.fillRect(-40, 106, 80, 20, bandColor);
    surface.fillPath('M20-104C90-50 76 40 2 124H110V-104Z', '#2a10402e');
    surface.drawGroup({ alpha: 0.4 }, () => surface.drawGlow(-42, -48, 80, '#ffffff'));
  });
}

function drawBalloons(scene) {
  const { surface, palette } = scene;
  const { fabrics, isMirrored } = palette;
  drawSky(scene, 720);
  drawFields(scene);
  BALLOONS.forEach(({ xRatio, y, scale }, index) => {
    const depth = BALLOONS.length - 1 - index;
    const colors = [fabrics[depth % fabrics.length], fabrics[(depth + 2) % fabrics.length]];
    const x = surface.width * (isMirrored ? 1 - xRatio : xRatio);
    const fittedScale = scale * Math.min(surface.width / 1000, 1);
    surface.drawGroup({ x, y, scale: fittedScale }, () =>
      drawBalloon(surface, colors, depth % 2 === 0),
    );
  });
}

export const balloons = { draw: drawBalloons, palettes: PALETTES };
