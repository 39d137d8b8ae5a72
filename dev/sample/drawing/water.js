import { addAlpha } from './colors';
import { scatterPoints } from './scatter';

/** Fills everything below `waterY` with a rippled reflection tinted by `palette.water`. */
export function drawWater(scene, waterY) {
  const { surface, random, palette } = scene;
  const { width, height } = surface;
  surface.drawReflection(
    waterY,
    (depth) => (Math.sin(Math.sqrt(depth) * 6) + Math.sin(depth / 7) / 2) * (2 + depth / 30),
  );
  const tints = [addAlpha(palette.water, 0.16), addAlpha(palette.water, 0.72)];
  surface.fillRect(
    0,
    waterY,
    width,
    height - waterY,
    surface.createGradient(waterY, height, tints),
  );
  for (const { x, y } of scatterPoints(scene, 70, waterY + 6, height)) {
    const color = addAlpha(palette.sky.at(-1), random.getNumber(0.15, 0.55));
    surface.fillEllipse(x, y, random.getNumber(14, 60), 1.8, color);
  }
}

export function drawSailboat({ surface }, transform, color) {
  surface.drawGroup(transform, () => {
    surface.fillEllipse(0, 6, 86, 8, '#0b1d3a44');
    surface.fillPath('M-4-196Q-28-100-74-38H-4Z', '#fff8ea');
    surface.fillPath('M-4-92H-41L-51-74H-4Z', color);
    surface.fillPath('M5-178Q60-110 74-34Q36-46 5-36Z', '#f6dfbd');
    surface.strokePath('M0-212V-20', '#3a2b33', 4);
    surface.fillPath('M0-214l30 8l-30 9Z', color);
    surface.fillPath('M-80-24L88-30Q72 4 48 6H-58Q-76-4-80-24Z', color);
    surface.strokePath('M-79-23L86-29', '#fff8ea', 5);
  });
}
