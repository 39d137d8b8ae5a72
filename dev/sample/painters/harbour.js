import { mixColors } from '../drawing/colors';
import { createHill, drawFoliage } from '../drawing/land';
import { drawBirds, drawSky } from '../drawing/sky';
import { drawSailboat, drawWater } from '../drawing/water';

const WATER_Y = 690;
const ROW_COUNT = 5;

const PALETTES = {
  dusk: {
    sky: ['#35306e', '#a84f86', '#f7846a', '#ffd48a'],
    cloud: '#ffb59a',
    water: '#33306f',
    sun: { xRatio: 0.8, y: 500, radius: 78, color: '#fff0b8' },
    walls: ['#f2765e', '#f7b15c', '#d9557a', '#fbd9b0', '#7f6bb8', '#4f9aa8'],
    roofs: ['#4a2a52', '#6b2f4f'],
    window: '#fff0a8',
    trees: ['#27354f', '#35505f', '#456a68'],
    land: '#4d3a72',
  },
  noon: {
    sky: ['#2b9be0', '#8fd6f2', '#effaf3'],
    cloud: '#ffffff',
    water: '#009fb5',
    sun: { xRatio: 0.16, y: 170, radius: 58, color: '#fff7cf' },
    walls: ['#f4604e', '#ffc23f', '#ff9d7a', '#fff0d2', '#f58fa8', '#f78b33'],
    roofs: ['#b5432e', '#8f3a2d'],
    window: '#1f5c5c',
    trees: ['#1f6b4a', '#3d9150', '#7ab648'],
    land: '#3d7f8c',
    isMirrored: true,
  },
  whitewash: {
    sky: ['#1463c4', '#58aeea', '#fdeedb'],
    cloud: '#ffffff',
    water: '#0b4fa8',
    walls: ['#ffffff', '#fdf4e6', '#eef3fb', '#fbe5cc'],
    roofs: ['#1554b8', '#2573d6'],
    window: '#1d5fbf',
    trees: ['#a8195f', '#e0347f', '#f772a8'],
    land: '#5b6fa5',
    hasDomes: true,
  },
  moonlit: {
    sky: ['#0a1638', '#173f73', '#4f93b0'],
    isNight: true,
    water: '#0a2148',
    sun: { xRatio: 0.2, y: 240, radius: 72, color: '#fdf6dc' },
    walls: ['#b8404a', '#d9963f', '#3f7f9c', '#c9d3dc', '#2f6670'],
    roofs: ['#14213f', '#22304f'],
    window: '#ffdf7a',
    trees: ['#0d2a3a', '#15414a', '#1f5a58'],
    land: '#16345c',
    isMirrored: true,
  },
};

function drawHouse({ surface, random, palette }, { x, y, width, height }) {
  const roofColor = random.pickItem(palette.roofs);
  const wallColor = random.pickItem(palette.walls);
  surface.drawGroup({ x, y: y - height }, () => {
    surface.fillRect(0, 0, width, height + 20, wallColor);
    surface.fillRect(width - 16, 0, 16, height + 20, mixColors(wallColor, palette.land, 0.4));
    surface.fillRect(0, 0, width, 7, '#1a103030');
    if (!palette.hasDomes) {
      const inset = random.pickItem([16, width / 2]);
      surface.fillRect(width - 28, -34, 10, 30, wallColor);
      surface.fillPath(`M-6 1L${inset}-28H${width - inset}L${width + 6} 1Z`, roofColor);
    } else if (random.getBoolean(0.45)) {
      surface.fillPath(`M6 0A1 1 0 0 1 ${width - 6} 0Z`, roofColor);
    }
    for (let top = 24; top < height - 24; top += 38) {
      for (let left = 11; left < width - 30; left += 24) {
        if (random.getBoolean(0.88)) {
          surface.fillPath(`M${left} ${top}a1 1 0 0 1 12 0v16h-12Z`, palette.window);
        }
      }
    }
  });
}

function drawTown(scene) {
  const { surface, random, palette } = scene;
  const quayWidth = surface.width * 0.74;
  drawHouse(scene, { x: surface.width * 0.17, y: 340, width: 68, height: 220 });
  for (let rowIndex = ROW_COUNT - 1; rowIndex >= 0; rowIndex -= 1) {
    const y = WATER_Y - 38 - rowIndex * 78;
    const rowWidth = quayWidth * (1 - rowIndex * 0.15) - 130;
    let x = random.getNumber(-50, 0);
    drawFoliage(scene, { x: rowWidth + 50, y: y - 20, radius: 62 }, palette.trees);
    while (x < rowWidth) {
      const width = random.pickItem([72, 72, 96]);
      drawHouse(scene, { x, y, width, height: random.getNumber(84, 134) });
      if (random.getBoolean(0.3)) drawFoliage(scene, { x, y: y - 34, radius: 32 }, palette.trees);
      x += width;
    }
  }
  surface.fillRect(0, WATER_Y - 38, quayWidth, 38, mixColors(palette.land, '#e8cfae', 0.5));
  for (let x = 14; x < quayWidth - 40; x += 58) {
    surface.fillPath(`M${x} ${WATER_Y}v-8a1 1 0 0 1 36 0v8Z`, palette.land);
  }
}

function drawHarbour(scene) {
  const { surface, palette } = scene;
  const { width } = surface;
  const orientation = palette.isMirrored ? { x: width, scaleX: -1 } : {};
  drawSky(scene, WATER_Y);
  surface.fillPath(
    createHill(scene, 600, 30).path,
    mixColors(palette.land, palette.sky.at(-2), 0.55),
  );
  surface.fillPath(
    createHill(scene, 655, 20).path,
    mixColors(palette.land, palette.sky.at(-2), 0.25),
  );
  surface.drawGroup(orientation, () => drawTown(scene));
  drawWater(scene, WATER_Y);
  surface.drawGroup(orientation, () => {
    if (!palette.isNight) drawBirds(scene, width * 0.66, 220, palette.roofs[0]);
    drawSailboat(scene, { x: width * 0.92, y: 740, scale: 0.5 }, '#f2a93b');
    drawSailboat(scene, { x: width * 0.3, y: 860, scale: 0.75 }, '#1f4f7a');
    drawSailboat(scene, { x: width * 0.72, y: 920, scale: 1.35 }, '#d93a3f');
  });
}

export const harbour = { draw: drawHarbour, palettes: PALETTES };
