import { mixColors } from '../drawing/colors';
import { drawPetals, POINTED_PETAL_PATH, ROUND_PETAL_PATH } from '../drawing/petals';
import { packCircles } from '../drawing/scatter';

const DAHLIA = {
  path: POINTED_PETAL_PATH,
  petalCount: 13,
  ringCount: 5,
  centerRadius: 10,
  centerColor: '#e89a1f',
};
const PEONY = {
  path: ROUND_PETAL_PATH,
  petalCount: 6,
  ringCount: 5,
  centerRadius: 11,
  centerColor: '#f2b632',
};
const POPPY = {
  path: ROUND_PETAL_PATH,
  petalCount: 5,
  ringCount: 2,
  centerRadius: 25,
  centerColor: '#2a1f38',
};
const DAISY = {
  path: ROUND_PETAL_PATH,
  petalWidth: 0.3,
  petalCount: 15,
  ringCount: 1,
  centerRadius: 25,
  centerColor: '#f0a51f',
};
const SUNFLOWER = {
  path: POINTED_PETAL_PATH,
  petalWidth: 0.7,
  petalCount: 18,
  ringCount: 2,
  centerRadius: 42,
  centerColor: '#54301c',
};

const PALETTES = {
  midnight: {
    background: '#111c38',
    leaves: ['#1c5a55', '#2f7f66', '#5aa380'],
    petals: ['#f2545f', '#ff9a76', '#f7c04a', '#e86fa8', '#fde6d6'],
    species: [DAHLIA, PEONY, POPPY],
    filler: '#a8c4f5',
  },
  poppy: {
    background: '#fbf0d9',
    leaves: ['#3f7a55', '#7fa85f', '#b0c27f'],
    petals: ['#e02a2a', '#f2502c', '#c41f3a', '#f7852f'],
    species: [POPPY],
    filler: '#3f6fd1',
  },
  sunflower: {
    background: '#0f5670',
    leaves: ['#15785f', '#3f9a5a', '#86b84f'],
    petals: ['#ffbe1a', '#f79a14', '#ffd23a'],
    species: [SUNFLOWER],
    filler: '#fffaf0',
  },
  peony: {
    background: '#bfe0d2',
    leaves: ['#1f5f50', '#3f8569', '#7fb394'],
    petals: ['#e0457b', '#f285a0', '#b82a5f', '#f9b4a8'],
    species: [PEONY, PEONY, DAHLIA],
    filler: '#fffaf0',
  },
};

function drawSprig(surface, color) {
  const veinColor = mixColors(color, '#ffffff', 0.22);
  const drawLeaf = (transform) =>
    surface.drawGroup(transform, () => {
      surface.fillPath(POINTED_PETAL_PATH, color);
      surface.fillPath('M0 0V-100C24-72 30-35 0 0Z', veinColor);
    });
  surface.fillRect(-2, -90, 4, 200, color);
  drawLeaf({ y: -80, scale: 0.65 });
  for (let y = -60; y < 100; y += 48) {
    for (const rotation of [-52, 52]) drawLeaf({ y, rotation, scale: 0.72 + y / 600 });
  }
}

function drawFlower({ surface, random }, { x, y, radius }, species, color) {
  const { centerRadius, centerColor } = species;
  surface.fillCircle(x + 4, y + 8, radius * 0.98, '#0a142824');
  surface.drawGroup({ x, y, scale: radius / 94, rotation: random.getNumber(0, 360) }, () => {
    drawPetals(surface, { ...species, color });
    surface.fillCircle(0, 0, centerRadius, centerColor);
    const seedColor = mixColors(centerColor, '#ffe9a8', 0.5);
    const seedCount = (centerRadius * radius) / 70;
    // Successive seeds are a golden angle (2.4 radians) apart.
    for (let index = 1; index < seedCount; index += 1) {
      const distance = centerRadius * 0.9 * Math.sqrt(index / seedCount);
      surface.fillCircle(
        Math.cos(index * 2.4) * distance,
        Math.sin(index * 2.4) * distance,
        1.7,
        seedColor,
      );
    }
  });
}

function drawFlowers(scene) {
  const { surface, random, palette } = scene;
  surface.fillRect(0, 0, surface.width, surface.height, palette.background);
  for (const { x, y } of packCircles(scene, { radii: [66], attemptCount: 260 })) {
    surface.drawGroup({ x, y, rotation: random.getNumber(0, 360) }, () =>
      drawSprig(surface, random.pickItem(palette.leaves)),
    );
  }
  const largeCircles = packCircles(scene, { radii: [175, 125, 95, 70], attemptCount: 12 });
  const smallCircles = packCircles(scene, {
    radii: [44, 28],
    attemptCount: 60,
    obstacles: largeCircles,
  });
  for (const circle of smallCircles) drawFlower(scene, circle, DAISY, palette.filler);
  largeCircles.forEach((circle, index) => {
    drawFlower(
      scene,
      circle,
      random.pickItem(palette.species),
      palette.petals[index % palette.petals.length],
    );
  });
}

export const flowers = { draw: drawFlowers, palettes: PALETTES };
