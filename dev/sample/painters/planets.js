import { addAlpha, mixColors } from '../drawing/colors';
import { packCircles, scatterPoints } from '../drawing/scatter';
import { drawSky } from '../drawing/sky';
import { toCirclePath } from '../drawing/surface';

const PLANET_PATH = toCirclePath(100);
const MOON_COLORS = ['#f2704f', '#4fc4c9', '#f7c552', '#a88ff0', '#f28fb4', '#6fa3f5'];

const PALETTES = {
  gold: {
    sky: ['#0c1038', '#2c1a5c'],
    isNight: true,
    nebula: ['#8f35a8', '#2a55c4'],
    bands: ['#f7d08a', '#e8964a', '#fbe9c0', '#cf6a3f'],
    hasRings: true,
  },
  blue: {
    sky: ['#04162e', '#0a3550'],
    isNight: true,
    nebula: ['#0f8f96', '#3545b8'],
    bands: ['#5fd0e8', '#2a86d6', '#c4f2f2', '#2555b0'],
    hasRings: true,
  },
  red: {
    sky: ['#1c0a2e', '#4f1440'],
    isNight: true,
    nebula: ['#d13f6a', '#6f2fb0'],
    bands: ['#f2854f', '#c93f35', '#fbd2a0', '#e8603f'],
  },
};

function drawPlanet({ surface, random, palette }, bandColors) {
  surface.drawGroup({ clipPath: PLANET_PATH }, () => {
    let bandIndex = 0;
    for (let y = -115; y < 100; y += random.getNumber(9, 26)) {
      const path = `M-105 ${y}q35 ${random.getNumber(2, 14)} 70 8t70 0t70-8v50H-105Z`;
      surface.fillPath(path, bandColors[bandIndex % bandColors.length]);
      bandIndex += 1;
    }
    for (const offset of [0, 18, 36]) {
      surface.fillPath(
        `M${offset - 10}-110Q${offset + 110} 30 ${offset - 60} 110H110V-110Z`,
        addAlpha(palette.sky[0], 0.2),
      );
    }
  });
}

/** Draws the half of the rings behind the planet (`sweepFlag` 1) or in front of it (0). */
function drawRings({ surface, palette }, sweepFlag) {
  [
    [128, 146],
    [149, 172],
    [178, 190],
    [194, 198],
  ].forEach(([inner, outer], index) => {
    const outerArc = `M${-outer} 0A${outer} ${outer * 0.28} 0 0 ${sweepFlag} ${outer} 0`;
    const innerArc = `H${inner}A${inner} ${inner * 0.28} 0 0 ${1 - sweepFlag} ${-inner} 0Z`;
    // The halves overlap slightly so that antialiasing leaves no seam.
    surface.drawGroup({ y: sweepFlag * 0.4 }, () =>
      surface.fillPath(outerArc + innerArc, palette.bands[index]),
    );
  });
}

function drawPlanets(scene) {
  const { surface, random, palette } = scene;
  const center = { x: surface.width / 2, y: surface.height / 2 };
  const scale = Math.min(surface.width / (palette.hasRings ? 420 : 330), 2.8);
  drawSky(scene, surface.height);
  for (const { x, y } of scatterPoints(scene, 7)) {
    surface.drawGroup({ alpha: 0.6 }, () =>
      surface.drawGlow(x, y, random.getNumber(260, 440), random.pickItem(palette.nebula)),
    );
  }
  surface.drawGroup(center, () => {
    for (const radius of [370, 480, 610, 750]) {
      surface.strokePath(toCirclePath(radius), '#ffffff24', 2);
    }
  });
  const obstacles = [{ ...center, radius: scale * 135 }];
  packCircles(scene, { radii: [115, 75, 48], attemptCount: 7, obstacles }).forEach(
    ({ x, y, radius }, index) => {
      const color = MOON_COLORS[index % MOON_COLORS.length];
      surface.drawGroup({ x, y, scale: radius / 150, rotation: random.getNumber(-30, 30) }, () =>
        drawPlanet(scene, [color, mixColors(color, '#ffffff', 0.35)]),
      );
    },
  );
  surface.drawGroup({ ...center, scale, rotation: random.pickItem([-22, 20]) }, () => {
    surface.drawGlow(0, 0, 180, palette.bands[0]);
    if (palette.hasRings) drawRings(scene, 1);
    drawPlanet(scene, palette.bands);
    if (palette.hasRings) drawRings(scene, 0);
  });
}

export const planets = { draw: drawPlanets, palettes: PALETTES };
