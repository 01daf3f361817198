import type { DiscardReason } from '@ambufleet/core/api/gps';
import type { Report } from '../fix';
import type { Draft, EditedVehicle } from '../fleet/draft';
import type { FiledFix } from '../fleet/types';
import type { Past } from './past';

export interface Arrival {
  draft: Draft;
  past: Past;
  edited: EditedVehicle;
  report: Report;
  fix: FiledFix;
}

/** `stored` ends the steps with the fix accepted; a reason ends them with it discarded. */
export type Verdict = DiscardReason | 'stored';
export type Step = (arrival: Arrival) => Verdict | void;
