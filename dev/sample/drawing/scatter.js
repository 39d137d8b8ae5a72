/** Returns `count` random points across the surface between `top` and `bottom`, farthest first. */
export function scatterPoints({ surface, random }, count, top = 0, bottom = surface.height) {
  return Array.from({ length: count }, () => ({
    x: random.getNumber(0, surface.width),
    y: random.getNumber(top, bottom),
  })).sort((first, second) => first.y - second.y);
}

/** Returns random circles of the descending `radii` that overlap neither each other nor `obstacles`. */
export function packCircles(scene, { radii, attemptCount, obstacles = [] }) {
  const circles = [...obstacles];
  for (const radius of radii) {
    for (const { x, y } of scatterPoints(scene, attemptCount)) {
      const isOverlapping = circles.some(
        (circle) => Math.hypot(circle.x - x, circle.y - y) < circle.radius + radius,
      );
      if (!isOverlapping) circles.push({ x, y, radius });
    }
  }
  return circles.slice(obstacles.length);
}
