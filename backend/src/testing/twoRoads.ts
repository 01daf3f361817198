import type { Point } from '@ambufleet/core/geo';
import { installSketch } from './maps';

const gap = (columns: number) => ' '.repeat(columns);
const rows = (count: number) => Array<string>(count).fill('');

/**
 * From `p` to `d`: 22 km straight by `m`, or 22.9 km by `n` on a bypass that is a little quicker. `x` and `y` are two
 * localities of one name, and `q` is 300 m along from `p`. At `c` a flyover crosses, which is entered from `a`.
 */
export function installTwoRoads(dataDir: string): Promise<(name: string) => Point> {
  const namesake = { name: 'Shastri Nagar', place: 'suburb' };
  return installSketch(dataDir, {
    drawing: [
      `${gap(110)}n${gap(29)}x`,
      ...rows(26),
      `${gap(14)}u`,
      ...rows(2),
      `p${gap(2)}q${gap(6)}a${gap(3)}c${gap(95)}m${gap(99)}b${gap(9)}d`,
      ...rows(2),
      `${gap(14)}v`,
      ...rows(36),
      `${gap(90)}y`,
    ].join('\n'),
    ways: {
      pqambd: { highway: 'primary', maxspeed: '60' },
      anb: { highway: 'primary', maxspeed: '64' },
      au: {},
      uv: { highway: 'tertiary', bridge: 'yes' },
    },
    nodes: {
      p: { name: 'West Gate', place: 'suburb' },
      n: { name: 'Uttarpur', place: 'suburb' },
      d: { name: 'East End Hospital', amenity: 'hospital' },
      x: namesake,
      y: namesake,
    },
  });
}
