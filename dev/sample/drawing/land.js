import { mixColors } from './colors';
import { toPolygonPath } from './surface';

const HALF_PINE_PATH =
  'M-1-90L0-100Q5-84 13-74L7-75Q12-60 21-51L12-53Q18-38 28-29L17-31Q24-16 35-7L3-9V4H-1Z';

/** Returns a rolling hill around `baseY`: its outline `path` and its crest height `getY(x)`. */
export function createHill({ surface, random }, baseY, amplitude) {
  const phase = random.getNumber(0, 100);
  const getY = (x) =>
    baseY + amplitude * (Math.sin(x / 230 + phase) + Math.sin(x / 97 - phase * 2) / 4);
  const points = [
    [surface.width + 10, surface.height],
    [0, surface.height],
  ];
  for (let x = 0; x <= surface.width + 10; x += 10) points.push([x, getY(x)]);
  return { path: toPolygonPath(points), getY };
}

/** Draws a pine that is 100 units high at scale 1. */
export function drawPine({ surface }, transform, color) {
  surface.drawGroup(transform, () => {
    surface.drawGroup({ scaleX: -1 }, () => surface.fillPath(HALF_PINE_PATH, color));
    surface.fillPath(HALF_PINE_PATH, mixColors(color, '#0a1630', 0.25));
  });
}

/** Draws a round mass of leaves. The first of `colors` is the darkest and fills the background. */
export function drawFoliage({ surface, random }, { x, y, radius }, colors) {
  surface.fillEllipse(x, y, radius * 0.9, radius * 0.72, colors[0]);
  for (let index = 0; index < radius; index += 1) {
    const angle = random.getNumber(0, 2 * Math.PI);
    const distance = radius * Math.sqrt(random.getNumber());
    const leafX = x + Math.cos(angle) * distance;
    const leafY = y + Math.sin(angle) * distance * 0.8;
    const size = random.getNumber(6, 11) + radius / 14;
    surface.fillEllipse(
      leafX,
      leafY,
      size,
      size * 0.55,
      random.pickItem(colors),
      random.getNumber(-70, 30),
    );
  }
}
