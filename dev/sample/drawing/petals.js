import { mixColors } from './colors';

// Both petals point up from the origin and are 100 units long.
export const POINTED_PETAL_PATH = 'M0 0C-30-35-24-72 0-100C24-72 30-35 0 0Z';
export const ROUND_PETAL_PATH = 'M0 0C-70-40-62-104-12-99Q0-103 12-99C62-104 70-40 0 0Z';

/** Draws `ringCount` concentric rings of petals, each smaller and lighter than the previous one. */
export function drawPetals(surface, { path, petalCount, ringCount, color, petalWidth = 1 }) {
  for (let ringIndex = 0; ringIndex < ringCount; ringIndex += 1) {
    const fillColor = mixColors(color, '#fff8e8', ringIndex * 0.14);
    const outlineColor = mixColors(fillColor, '#6b1d3a', 0.25);
    const transform = { scale: 0.76 ** ringIndex, rotation: (180 / petalCount) * ringIndex };
    surface.drawGroup(transform, () =>
      surface.drawRadially(petalCount, () =>
        surface.drawGroup({ scaleX: petalWidth }, () => {
          surface.fillPath(path, outlineColor);
          surface.drawGroup({ y: -9, scale: 0.89 }, () => surface.fillPath(path, fillColor));
        }),
      ),
    );
  }
}
