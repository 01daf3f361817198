import { formatWhen } from '../../text/format';

export function formatBack(backAt: string, now: number): string {
  return `Back about ${formatWhen(backAt, now).replace('Today ', '')}`;
}
