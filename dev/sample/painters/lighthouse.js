import { addAlpha, mixColors } from '../drawing/colors';
import { scatterPoints } from '../drawing/scatter';
import { drawBirds, drawSky } from '../drawing/sky';
import { drawSailboat } from '../drawing/water';

const HORIZON_Y = 650;
const FOAM_COLOR = '#fffaf0';
const IRON_COLOR = '#232a45';
const TOWER_PATH = 'M-66 10L-40-340H40L66 10Z';
const CREST_PATH =
  'M-150 20C-80 16-62-76 14-78C58-78 78-44 60-24C56-46 22-48 18-20C16 12 70 26 150 20';

const PALETTES = {
  day: {
    sky: ['#3aa5d9', '#a8e0ea', '#fff4d9'],
    cloud: '#ffffff',
    sun: { xRatio: 0.24, y: 250, radius: 76, color: '#fff3b8' },
    sea: ['#52c4c9', '#0d4a85'],
    rock: '#7a5f5f',
    grass: '#6fb04f',
    stripe: '#e03a3a',
    towerXRatio: 0.63,
    beamAlpha: 0,
  },
  sunset: {
    sky: ['#7a3570', '#ee5f5a', '#ffc966'],
    cloud: '#ffc59a',
    sun: { xRatio: 0.72, y: 580, radius: 140, color: '#fff0b0' },
    sea: ['#3f9c9c', '#15305c'],
    rock: '#54304f',
    grass: '#a8644a',
    stripe: '#27305a',
    towerXRatio: 0.33,
    beamAlpha: 0.16,
  },
  night: {
    sky: ['#0a1235', '#1a3670', '#4a7fb0'],
    isNight: true,
    sea: ['#2f6fa8', '#0a1c47'],
    rock: '#2a3054',
    grass: '#2c5f66',
    stripe: '#d1353f',
    towerXRatio: 0.48,
    beamAlpha: 0.4,
  },
};

function drawTower({ surface, palette }) {
  const beamColor = addAlpha('#fff0a8', palette.beamAlpha);
  for (const spread of [170, 90]) {
    surface.fillPath(
      `M-1000 ${-385 - spread}L1000 ${-385 + spread}v${-2 * spread}L-1000 ${-385 + spread}Z`,
      beamColor,
    );
  }
  surface.drawGroup({ clipPath: TOWER_PATH }, () => {
    surface.fillPath(TOWER_PATH, FOAM_COLOR);
    for (const y of [-290, -160, -30]) {
      surface.strokePath(`M-90 ${y + 14}L90 ${y - 14}`, palette.stripe, 64);
    }
    surface.fillPath('M16-340H70V10H26Z', addAlpha(IRON_COLOR, 0.22));
  });
  for (const y of [-232, -102]) surface.fillPath(`M-12 ${y}a1 1 0 0 1 18 0v22h-18Z`, IRON_COLOR);
  surface.drawGlow(0, -385, 170, '#ffe98f');
  surface.fillRect(-28, -412, 56, 66, '#ffe27a');
  surface.strokePath('M-28-412v66M-9-412v66M9-412v66M28-412v66M-54-346v-24H54v24', IRON_COLOR, 4);
  surface.fillPath(
    'M-60-350H60L44-330H-44ZM-40-410Q-30-444-4-450L0-476L4-450Q30-444 40-410Z',
    IRON_COLOR,
  );
}

function drawIsland(scene) {
  const { surface, palette } = scene;
  surface.fillRect(40, -62, 140, 76, FOAM_COLOR);
  surface.fillPath('M40-108H132v-20h16v20H164L192-60H40Z', palette.stripe);
  for (const x of [88, 136]) {
    surface.fillRect(x, -44, 22, 26, palette.isNight ? '#ffc94f' : IRON_COLOR);
  }
  drawTower(scene);
  surface.fillPath('M-370 260L-300 130L-244 108L-190 14H226L268 96L322 122L390 260Z', palette.rock);
  surface.fillPath(
    'M-190 14L-244 108L-206 190L-150 84L-110 14ZM-40 14L-92 120L-50 220L14 100ZM-300 130L-370 260L-270 210Z',
    '#ffffff26',
  );
  surface.fillPath(
    'M100 14L70 110L130 260H390L322 122L268 96L226 14L190 120Z',
    addAlpha(IRON_COLOR, 0.35),
  );
  surface.fillPath(
    'M-204 36Q-190-4-100-4H170Q228 0 238 36L170 24L110 44L30 26L-50 46L-130 26Z',
    palette.grass,
  );
}

function drawWaveRow(scene, rowIndex) {
  const { surface, random, palette } = scene;
  const scale = 0.22 + rowIndex * 0.2;
  const y = HORIZON_Y + 22 + rowIndex * 22 + rowIndex ** 2 * 5.6;
  const color = mixColors(...palette.sea, rowIndex / 6);
  for (let x = random.getNumber(-100, 0); x < surface.width + 150; x += 215 * scale) {
    surface.drawGroup({ x, y: y + random.getNumber(-10, 10) * scale, scale }, () => {
      const colors = [mixColors(color, '#b8f2ee', 0.4), color];
      surface.fillPath(`${CREST_PATH}V160H-150Z`, surface.createGradient(-80, 10, colors));
      surface.strokePath(
        'M-84 26C-50 10-44-44-4-54M-50 34C-26 20-26-14-8-32',
        addAlpha(FOAM_COLOR, 0.4),
        3,
      );
      surface.fillPath(
        'M-84-12C-56-48-36-82 14-83C62-83 86-44 60-21C58-44 40-46 30-42Q30-60 10-56Q2-72-16-62Q-44-62-84-12Z',
        FOAM_COLOR,
      );
    });
  }
  for (const point of scatterPoints(scene, 40, y - 100 * scale, y)) {
    surface.fillCircle(point.x, point.y, random.getNumber(1, 4) * scale, FOAM_COLOR);
  }
}

function drawLighthouse(scene) {
  const { surface, palette } = scene;
  const towerX = surface.width * palette.towerXRatio;
  const openSeaX = (towerX + surface.width * 0.54) % surface.width;
  drawSky(scene, HORIZON_Y);
  surface.fillRect(0, HORIZON_Y, surface.width, surface.height, palette.sea[0]);
  for (const rowIndex of [0, 1]) drawWaveRow(scene, rowIndex);
  if (!palette.isNight) {
    drawSailboat(scene, { x: openSeaX, y: 706, scale: 0.8 }, palette.stripe);
    drawBirds(scene, openSeaX, 390, IRON_COLOR);
  }
  drawWaveRow(scene, 2);
  surface.drawGroup({ x: towerX, y: 590, scale: 1.08 }, () => drawIsland(scene));
  for (const rowIndex of [3, 4, 5, 6]) drawWaveRow(scene, rowIndex);
}

export const lighthouse = { draw: drawLighthouse, palettes: PALETTES };
