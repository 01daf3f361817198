import { DETAIL_RADIUS_KM, type ImportPlan, type MapCity } from './api/maps';

export function formatMegabytes(megabytes: number): string {
  return megabytes < 1000 ? `${10 * Math.ceil(megabytes / 10)} MB` : `${(megabytes / 1024).toFixed(1)} GB`;
}

/** What a trimmed map holds. */
export function describeDetail(cities: readonly MapCity[]): string {
  const names = cities.map(({ name }) => name);
  const last = names.pop() ?? 'the largest town on the map';
  const listed = names.length > 0 ? `${names.join(', ')} and ${last}` : last;
  return `Every street and place within ${DETAIL_RADIUS_KM} km of ${listed}. Elsewhere: through roads, towns, villages and hospitals, with the lanes that lead to them.`;
}

/** In the words that the screen and the command share. */
export function describePlan(plan: ImportPlan): { kept: string; needs: [label: string, amount: string][] } {
  return {
    kept: plan.isWhole ? 'Every street and place in the file.' : describeDetail(plan.cities),
    needs: [
      ['Time', plan.minutes === 1 ? 'up to a minute' : `about ${plan.minutes} minutes`],
      ['Memory to import', `about ${formatMegabytes(plan.importMb)}`],
      ['Memory to run afterwards', `about ${formatMegabytes(plan.serveMb)}`],
      ['This server has', formatMegabytes(plan.serverMb)],
    ],
  };
}
