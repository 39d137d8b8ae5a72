import { mixColors } from '../drawing/colors';
import { drawFoliage } from '../drawing/land';
import { drawSky } from '../drawing/sky';
import { drawWater } from '../drawing/water';

const STREET_Y = 720;
const WATER_Y = 756;
const HOUSE_WIDTH = 170;
const TRIM_COLOR = '#fff4e0';
const GABLE_PATHS = [
  'M0 1v-26h22v-26h21v-26h21v-30h42v30h21v26h21v26h22v26',
  'M0 1Q44-8 46-66C48-122 122-122 124-66Q126-8 170 1',
  'M0 1L70-92v-20h30v20L170 1',
  'M0 1Q2-30 24-30Q48-34 50-60V-92L85-116L120-92V-60Q122-34 146-30Q168-30 170 1',
];

const PALETTES = {
  spring: {
    sky: ['#58b4e6', '#bfe8f2', '#fff6e2'],
    cloud: '#ffffff',
    water: '#1f7f92',
    walls: ['#d9503f', '#27637f', '#f0ae3c', '#7a3f4f', '#4f9c8a', '#e98668', '#34405f'],
    windows: ['#27405a', '#3f6685'],
    trees: ['#e36f97', '#f7a3bf', '#ffd9e3'],
    boat: '#1f5a4a',
  },
  night: {
    sky: ['#12123f', '#3a2f7a', '#b0629a'],
    isNight: true,
    water: '#14164a',
    sun: { xRatio: 0.76, y: 120, radius: 52, color: '#fff3cf' },
    walls: ['#7f2f4f', '#274a78', '#9c5a3a', '#3a2f66', '#1f5f68'],
    windows: ['#ffd35c', '#ffb347', '#ffe79a', '#242450'],
    trees: ['#123a45', '#1d5658', '#e8c15a'],
    boat: '#b8323f',
  },
  autumn: {
    sky: ['#e8845f', '#fbc57f', '#fff0c9'],
    cloud: '#fff3dc',
    water: '#2c5560',
    sun: { xRatio: 0.3, y: 190, radius: 84, color: '#fff8dc' },
    walls: ['#2f5560', '#a83f2f', '#d9b382', '#4a3340', '#6f8a6a'],
    windows: ['#2a3040', '#ffd98a', '#3f4a5a'],
    trees: ['#c9501f', '#ee8a24', '#fbc23f'],
    boat: '#22344f',
  },
};

function drawWindow({ surface, random, palette }, x, y) {
  surface.fillRect(x - 3, y - 3, 36, 58, TRIM_COLOR);
  surface.fillRect(x, y, 30, 50, random.pickItem(palette.windows));
  surface.fillRect(x + 14, y, 2, 50, TRIM_COLOR);
  surface.fillRect(x, y + 18, 30, 2, TRIM_COLOR);
}

function drawShopFront({ surface, random, palette }) {
  const awningColor = random.pickItem(palette.walls);
  surface.fillRect(18, -74, 84, 56, palette.windows[0]);
  surface.fillPath('M116 0v-66a1 1 0 0 1 40 0V0Z', TRIM_COLOR);
  surface.fillPath('M121 0v-65a1 1 0 0 1 30 0V0Z', palette.boat);
  for (let index = 0; index < 7; index += 1) {
    surface.fillPath(
      `M${11 + index * 14}-88h14v26a1 1 0 0 1-14 0Z`,
      index % 2 ? awningColor : TRIM_COLOR,
    );
  }
}

function drawFacade(scene, x, houseIndex) {
  const { surface, random, palette } = scene;
  const color = palette.walls[houseIndex % palette.walls.length];
  const floorCount = random.getInteger(3, 4);
  const height = floorCount * 76 + random.getNumber(108, 150);
  const gablePath = GABLE_PATHS[houseIndex % GABLE_PATHS.length];
  surface.drawGroup({ x, y: STREET_Y - height }, () => {
    surface.fillPath(gablePath, color);
    surface.strokePath(gablePath, TRIM_COLOR, 6);
    surface.fillRect(0, 0, HOUSE_WIDTH, height, color);
    const shadowColor = mixColors(color, '#1a1030', 0.2);
    for (let index = 0; index < 60; index += 1) {
      surface.fillRect(random.getNumber(0, 156), random.getNumber(0, height), 13, 4, shadowColor);
    }
    surface.fillRect(HOUSE_WIDTH - 6, 0, 6, height, shadowColor);
    drawWindow(scene, 70, -62);
    for (let floorIndex = 0; floorIndex < floorCount; floorIndex += 1) {
      for (const left of [21, 70, 119]) drawWindow(scene, left, 22 + floorIndex * 76);
    }
  });
  surface.drawGroup({ x, y: STREET_Y }, () => drawShopFront(scene));
}

function drawBarge(scene, transform) {
  const { surface, palette } = scene;
  surface.drawGroup(transform, () => {
    surface.fillEllipse(0, 4, 200, 12, '#0b1d3a55');
    for (const x of [-80, -30]) drawFoliage(scene, { x, y: -92, radius: 18 }, palette.trees);
    surface.fillRect(56, -116, 12, 36, '#2a2533');
    surface.fillRect(-124, -80, 226, 48, TRIM_COLOR);
    surface.strokePath('M-130-82H108', palette.walls[0], 10);
    for (let x = -94; x < 90; x += 42) surface.fillCircle(x, -57, 11, palette.windows[0]);
    surface.fillPath('M-180-44Q0-28 196-54Q186 0 140 4H-150Q-178-6-180-44Z', palette.boat);
    surface.strokePath('M-174-32Q0-17 188-41', '#f5c04a', 4);
  });
}

function drawCanal(scene) {
  const { surface, random, palette } = scene;
  const { width } = surface;
  drawSky(scene, 520);
  for (let index = 0; index * HOUSE_WIDTH < width + 14; index += 1) {
    drawFacade(scene, index * HOUSE_WIDTH - 14, index);
  }
  for (let x = HOUSE_WIDTH - 14; x < width; x += HOUSE_WIDTH * 3) {
    surface.strokePath(`M${x} ${STREET_Y}v-130m0 80l-30-50m30 36l30-46`, '#33242e', 10);
    for (const [offsetX, y] of [
      [-48, 590],
      [48, 586],
      [0, 540],
    ]) {
      drawFoliage(scene, { x: x + offsetX, y, radius: 58 }, palette.trees);
    }
  }
  surface.fillRect(0, STREET_Y, width, WATER_Y - STREET_Y, '#4a3a48');
  surface.fillRect(0, STREET_Y, width, 8, '#cdb9a5');
  drawWater(scene, WATER_Y);
  drawBarge(scene, { x: width * random.getNumber(0.35, 0.65), y: 920, scale: 1.1 });
}

export const canal = { draw: drawCanal, palettes: PALETTES };
