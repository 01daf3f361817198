import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { headingKey } from './layout';

const TYPE_SPELLINGS: [VehicleType, RegExp][] = [
  ['ALS', /^(ac?ls|advance|icu|cardiac|ventilator|typed$|एएलएस|एडवांस|आईसीयू|वेंटिलेटर)/],
  ['BLS', /^(bls|basic|typec$|बीएलएस|बेसिक)/],
  ['PTS', /^(pt[sva]|patienttrans|typeb$|पीटीएस)/],
  ['mortuary', /^(mortuary|hearse|deadbody|freezer|शव|मोर्चरी)/],
];

export function readVehicleType(typed: string): VehicleType | null {
  const letters = headingKey(typed).replace(/\d/g, '');
  return TYPE_SPELLINGS.find(([, spelling]) => spelling.test(letters))?.[0] ?? null;
}
