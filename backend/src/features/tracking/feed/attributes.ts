import type { Step } from './arrival';

const MOST_ATTRIBUTES = 60;
const LONGEST_TEXT = 32;

/** Keeps what the tracker sends, for the admin to find the AC among. */
export const noteAttributes: Step = ({ edited: { unit, tracker }, report, fix }) => {
  if (!report.attributes) return;
  const { memory } = tracker;
  if (fix.acOn !== null) memory.acSeenIn = unit.acSource;
  if (report.signalsAt < (memory.signalsAt ?? 0)) return;
  const values = Object.entries(report.attributes).filter(([, value]) => typeof value !== 'object');
  if (values.length === 0 && memory.attributes) return;
  memory.attributes = values
    .slice(0, MOST_ATTRIBUTES)
    .map(([name, value]) => [name.slice(0, LONGEST_TEXT), String(value).slice(0, LONGEST_TEXT)]);
};
