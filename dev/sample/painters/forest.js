import { addAlpha, mixColors } from '../drawing/colors';
import { createHill, drawFoliage, drawPine } from '../drawing/land';
import { scatterPoints } from '../drawing/scatter';

const BARK_COLOR = '#fbf3e4';
const DARK_COLOR = '#33242b';

const PALETTES = {
  spring: {
    air: ['#7fc9a8', '#f7fbd0'],
    ground: '#4f9c5a',
    leaves: ['#4f9f45', '#86c44a', '#c4e266'],
    undergrowth: ['#3f3fa8', '#6560d6', '#9c94f0'],
    foxXRatio: 0.42,
  },
  summer: {
    air: ['#0f5f5a', '#d9ee8f'],
    ground: '#2a7a45',
    leaves: ['#0f4f3f', '#1f7a48', '#5fae45'],
    undergrowth: ['#0d4538', '#2a8548', '#f7d548'],
    foxXRatio: 0.5,
  },
  autumn: {
    air: ['#d9662f', '#ffe9a8'],
    ground: '#8f3524',
    leaves: ['#b8321f', '#ea701c', '#fbb52e'],
    undergrowth: ['#5f1f2a', '#b03a22', '#ee9226'],
    foxXRatio: 0.56,
  },
  winter: { air: ['#3a5f9c', '#f9dcd2'], ground: '#e9f0fc', pine: '#1f4f66', foxXRatio: 0.47 },
};

function drawBirch({ surface, random }, { x, y, scale }, applyHaze) {
  surface.drawGroup({ x, y, scaleX: scale, rotation: random.getNumber(-3, 3) }, () => {
    const branchY = random.getNumber(-620, -420);
    surface.drawGroup({ y: branchY, scaleX: random.pickItem([-1, 1]) }, () =>
      surface.fillPath('M0 0Q100-80 130-330Q84-110 0-36Z', applyHaze(BARK_COLOR)),
    );
    surface.fillPath('M-30 0Q0 10 30 0L19-1000H-19Z', applyHaze(BARK_COLOR));
    surface.fillPath('M12 4L30 0L19-1000H8Z', applyHaze('#c4b0a8'));
    for (let markY = -30; markY > -1000; markY -= random.getNumber(24, 64)) {
      const edgeX = random.pickItem([-1, 1]) * (30 + markY * 0.011);
      surface.fillPath(
        `M${edgeX} ${markY}v${random.getNumber(6, 15)}L${edgeX * random.getNumber(-0.4, 0.4)} ${markY + 5}Z`,
        applyHaze(DARK_COLOR),
      );
    }
  });
}

function drawLayer(scene, { baseY, scale, hazeRatio, clearingRadius }) {
  const { surface, random, palette } = scene;
  const applyHaze = (color) => mixColors(color, mixColors(...palette.air, 0.6), hazeRatio);
  const isInClearing = (x) => Math.abs(x - surface.width * palette.foxXRatio) < clearingRadius;
  const hill = createHill(scene, baseY, 16);
  surface.fillPath(hill.path, applyHaze(palette.ground));
  for (let x = 40; x < surface.width; x += random.getNumber(150, 250) * scale) {
    if (isInClearing(x)) continue;
    const y = hill.getY(x) + 24;
    if (palette.pine) {
      drawPine(
        scene,
        { x: x + 60 * scale, y, scale: 1.4 + scale * random.getNumber(1, 2) },
        applyHaze(palette.pine),
      );
    }
    drawBirch(scene, { x, y, scale }, applyHaze);
    if (palette.undergrowth) {
      drawFoliage(scene, { x, y, radius: 80 * scale }, palette.undergrowth.map(applyHaze));
    }
  }
  if (!palette.leaves) return;
  for (let x = 0; x < surface.width + 60; x += 115) {
    const y = hazeRatio * 300 + random.getNumber(-10, 90) - (isInClearing(x) ? 50 : 0);
    drawFoliage(scene, { x, y, radius: 112 }, palette.leaves.map(applyHaze));
  }
}

function drawFox(surface) {
  surface.fillEllipse(30, 0, 130, 14, addAlpha(DARK_COLOR, 0.22));
  const tailPath = 'M30 0C130 14 196-50 160-160C140-100 84-96 40-56Z';
  surface.drawGroup({ clipPath: tailPath }, () => {
    surface.fillPath(tailPath, '#d9531c');
    surface.fillPath('M110-130L126-88L140-98L150-70L162-86L190-64V-170Z', BARK_COLOR);
  });
  // The fox faces the viewer, so its right half is drawn twice.
  for (const scaleX of [1, -1]) {
    surface.drawGroup({ scaleX }, () => {
      surface.fillPath('M-1-180H34C52-140 44-112 58-84C82-50 76-10 56 0H-1Z', '#e8621f');
      surface.fillPath('M-4-170H30C36-130 16-100-1-76Z', BARK_COLOR);
      surface.fillPath('M10-52L32-60L28-12Q40-6 36 2H10Z', DARK_COLOR);
      surface.fillPath(
        'M-1-238Q12-238 20-234L54-278Q66-240 54-212L72-186Q34-160-1-148Z',
        '#f2762a',
      );
      surface.fillPath('M31-232L51-260Q56-238 48-220Z', DARK_COLOR);
      surface.fillPath('M72-186Q24-204 7-160L-1-146Q40-152 72-186Z', BARK_COLOR);
      surface.fillEllipse(24, -197, 6.5, 4.5, DARK_COLOR, -25);
      surface.fillEllipse(0, -154, 9, 7, DARK_COLOR);
    });
  }
}

function drawForest(scene) {
  const { surface, random, palette } = scene;
  const foxX = surface.width * palette.foxXRatio;
  surface.fillRect(
    0,
    0,
    surface.width,
    surface.height,
    surface.createGradient(100, 800, palette.air),
  );
  drawLayer(scene, { baseY: 680, scale: 0.36, hazeRatio: 0.68, clearingRadius: 60 });
  surface.drawGlow(foxX, 520, 420, '#fffbe0');
  drawLayer(scene, { baseY: 760, scale: 0.62, hazeRatio: 0.34, clearingRadius: 170 });
  drawLayer(scene, { baseY: 860, scale: 1.1, hazeRatio: 0, clearingRadius: 280 });
  for (const { x, y } of scatterPoints(scene, 130)) {
    const size = random.getNumber(3, 7);
    if (palette.leaves) {
      surface.fillEllipse(
        x,
        y,
        size * 1.8,
        size,
        random.pickItem(palette.leaves),
        random.getNumber(0, 180),
      );
    } else surface.fillCircle(x, y, size, '#ffffffdd');
  }
  surface.drawGroup({ x: foxX - 20, y: 915, scale: 1.45 }, () => drawFox(surface));
  if (!palette.undergrowth) return;
  for (let x = 0; x < surface.width + 60; x += 95) {
    drawFoliage(scene, { x, y: random.getNumber(975, 1010), radius: 70 }, palette.undergrowth);
  }
}

export const forest = { draw: drawForest, palettes: PALETTES };
