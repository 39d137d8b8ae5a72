import { copyCanvas } from './canvas';
import { addAlpha } from './colors';

const SURFACE_HEIGHT = 1000;
// A reflection is compressed vertically so that a narrow band of water shows more of the scene.
const REFLECTION_COMPRESSION = 1.7;

/** Returns the closed SVG path through the `[x, y]` pairs in `points`. */
export function toPolygonPath(points) {
  return `M${points.join('L')}Z`;
}

export function toCirclePath(radius) {
  return `M${-radius} 0a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0Z`;
}

function addColorStops(gradient, colors) {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

/**
 * Wraps `canvas` in a coordinate system that is 1000 units high at any pixel size. A `path` is SVG
 * path data, a `paint` is a color or a gradient, and a `rotation` is in degrees.
 */
export function createSurface(canvas) {
  const context = canvas.getContext('2d');
  const pixelsPerUnit = canvas.height / SURFACE_HEIGHT;
  const surfaceWidth = canvas.width / pixelsPerUnit;
  context.scale(pixelsPerUnit, pixelsPerUnit);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  function fillRect(x, y, width, height, paint) {
    context.fillStyle = paint;
    context.fillRect(x, y, width, height);
  }

  function fillEllipse(x, y, radiusX, radiusY, paint, rotation = 0) {
    context.fillStyle = paint;
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusY, (rotation * Math.PI) / 180, 0, 2 * Math.PI);
    context.fill();
  }

  function fillCircle(x, y, radius, paint) {
    fillEllipse(x, y, radius, radius, paint);
  }

  function fillPath(path, paint) {
    context.fillStyle = paint;
    context.fill(new Path2D(path));
  }

  function strokePath(path, paint, lineWidth) {
    context.strokeStyle = paint;
    context.lineWidth = lineWidth;
    context.stroke(new Path2D(path));
  }

  /** Returns a vertical gradient with `colors` evenly spaced from `top` to `bottom`. */
  function createGradient(top, bottom, colors) {
    return addColorStops(context.createLinearGradient(0, top, 0, bottom), colors);
  }

  function drawGlow(x, y, radius, color) {
    const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
    const colors = [0.85, 0.4, 0.12, 0].map((alpha) => addAlpha(color, alpha));
    fillCircle(x, y, radius, addColorStops(gradient, colors));
  }

  /** Calls `draw` with the given transform, opacity and clip applied. */
  function drawGroup(options, draw) {
    const { x = 0, y = 0, rotation = 0, scale = 1, scaleX = scale, alpha = 1, clipPath } = options;
    context.save();
    context.translate(x, y);
    context.rotate((rotation * Math.PI) / 180);
    context.scale(scaleX, scale);
    context.globalAlpha *= alpha;
    if (clipPath) context.clip(new Path2D(clipPath));
    draw();
    context.restore();
  }

  /** Calls `draw(index)` `count` times, rotated in equal steps around the origin. */
  function drawRadially(count, draw) {
    for (let index = 0; index < count; index += 1) {
      drawGroup({ rotation: (360 * index) / count }, () => draw(index));
    }
  }

  /** Mirrors everything above `axisY` below it, in strips shifted sideways by `getOffset(depth)`. */
  function drawReflection(axisY, getOffset) {
    const snapshot = copyCanvas(canvas);
    for (let depth = 0; axisY + depth < SURFACE_HEIGHT; depth += 2) {
      const sourceRow = Math.floor((axisY - 2 - depth * REFLECTION_COMPRESSION) * pixelsPerUnit);
      const offset = getOffset(depth);
      // The strip is widened by the offset on both sides so that no gap opens at either edge.
      const margin = Math.abs(offset);
      const targetRect = [offset - margin, axisY + depth, surfaceWidth + 2 * margin, 3];
      context.drawImage(snapshot, 0, sourceRow, snapshot.width, 1, ...targetRect);
    }
  }

  return {
    width: surfaceWidth,
    height: SURFACE_HEIGHT,
    fillRect,
    fillEllipse,
    fillCircle,
    fillPath,
    strokePath,
    createGradient,
    drawGlow,
    drawGroup,
    drawRadially,
    drawReflection,
  };
}
