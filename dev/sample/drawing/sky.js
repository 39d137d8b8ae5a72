import { addAlpha } from './colors';
import { scatterPoints } from './scatter';

const CLOUD_PATH =
  'M-190 0q10-22 52-20a42 42 0 0 1 62-30a62 62 0 0 1 118-12a44 44 0 0 1 66 30q50-10 62 16q34 0 44 16Z';
const SPARKLE_PATH = 'M0-14Q1-1 14 0Q1 1 0 14Q-1 1-14 0Q-1-1 0-14Z';
const BIRD_PATH = 'M-24-6Q-10-16 0-3Q10-18 26-10Q10-9 0 5Q-10-8-24-6Z';

function drawStars(scene, bottom) {
  const { surface, random } = scene;
  for (const { x, y } of scatterPoints(scene, 320, 0, bottom)) {
    surface.fillCircle(
      x,
      y,
      random.getNumber(0.7, 2.4),
      addAlpha('#ffffff', random.getNumber(0.3, 1)),
    );
  }
  for (const point of scatterPoints(scene, 16, 0, bottom)) {
    surface.drawGroup({ ...point, scale: random.getNumber(0.5, 1.2) }, () =>
      surface.fillPath(SPARKLE_PATH, '#fff6d8'),
    );
  }
}

function drawClouds({ surface, random, palette }, bottom) {
  for (let x = 40; x < surface.width + 100; x += random.getNumber(170, 300)) {
    const scale = random.getNumber(0.55, 1.25);
    const scaleX = scale * random.pickItem([-1.15, 1.15]);
    surface.drawGroup({ x, y: random.getNumber(130, bottom), scale, scaleX }, () => {
      const colors = [addAlpha(palette.cloud, 0.95), addAlpha(palette.cloud, 0.3)];
      surface.fillPath(CLOUD_PATH, surface.createGradient(-80, 0, colors));
    });
  }
}

/** Draws `palette.sky` and `palette.sun`, with stars if `palette.isNight` and clouds otherwise. */
export function drawSky(scene, horizonY) {
  const { surface, palette } = scene;
  const { width, height } = surface;
  surface.fillRect(0, 0, width, height, surface.createGradient(0, horizonY, palette.sky));
  if (palette.isNight) drawStars(scene, horizonY);
  if (palette.sun) {
    const { xRatio, y, radius, color } = palette.sun;
    for (const haloScale of [2.7, 2, 1.45]) {
      surface.fillCircle(width * xRatio, y, radius * haloScale, addAlpha(color, 0.13));
    }
    surface.fillCircle(width * xRatio, y, radius, color);
  }
  if (!palette.isNight) drawClouds(scene, horizonY * 0.65);
}

export function drawBirds({ surface, random }, centerX, centerY, color) {
  for (let index = -2; index <= 2; index += 1) {
    const transform = {
      x: centerX + index * 62,
      y: centerY + random.getNumber(-60, 60),
      scale: random.getNumber(0.6, 1.2),
      rotation: random.getNumber(-18, 18),
    };
    surface.drawGroup(transform, () => surface.fillPath(BIRD_PATH, color));
  }
}
