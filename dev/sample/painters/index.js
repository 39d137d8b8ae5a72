import { balloons } from './balloons';
import { canal } from './canal';
import { flowers } from './flowers';
import { forest } from './forest';
import { harbour } from './harbour';
import { lighthouse } from './lighthouse';
import { mountains } from './mountains';
import { planets } from './planets';
import { pond } from './pond';
import { tiles } from './tiles';

/** A painter has named `palettes` and `draw(scene)`, where a scene is `{ surface, random, palette }`. */
export const PAINTERS = {
  balloons,
  canal,
  flowers,
  forest,
  harbour,
  lighthouse,
  mountains,
  planets,
  pond,
  tiles,
};
