import type { ResponseTimes, WhatIf } from '@ambufleet/core/api/parking';
import { gainInTime, shareInTime } from '@ambufleet/core/sureness';
import { countOf, dotted, formatDate, percent } from '../../../../text/format';
import { Card } from '../../../../ui/Card';
import { ListRow } from '../../../../ui/ListRow';
import { Notice } from '../../../../ui/Notice';
import { Text } from '../../../../ui/Text';
import { Headline } from '../Headline';
import { BASIS_NOTES, points, tripsNote } from '../wording';
import { addedPosts } from './comparison';
import { FleetCurve } from './FleetCurve';

/** With fewer, chance alone moves a share by over 5 points. */
const ENOUGH_CALLS = 300;

interface FindingsProps {
  results: readonly WhatIf[];
  /** The replay before, if it was of the same calls. */
  before: readonly WhatIf[];
  chosen: WhatIf;
  base: WhatIf;
  onChoose: (vehicles: number) => void;
}

function minutesOf({ medianMinutes, p90Minutes }: ResponseTimes): string {
  return dotted(
    medianMinutes !== null && `Median ${medianMinutes} min`,
    p90Minutes === null ? 'Over a tenth never reached' : `90% within ${p90Minutes} min`,
  );
}

function verdict(base: WhatIf, chosen: WhatIf): string {
  if (base === chosen) return '';
  const { share, margin } = gainInTime(base.days, chosen.days);
  const other = base.vehicles === chosen.vehicles ? 'in the replay before' : `with ${base.vehicles}`;
  const calls = Math.round(Math.abs(share) * chosen.replayed.calls);
  if (calls === 0) return `That is the same as ${other}.`;
  const sureness =
    Math.abs(share) > margin
      ? `${points(Math.abs(share))}, give or take ${points(margin)}`
      : 'which could be chance';
  const added = addedPosts(base, chosen).map(({ name }) => name);
  const where = added.length > 0 ? ` Add at: ${added.join('; ')}.` : '';
  return `That is ${countOf(calls, 'call')} ${share > 0 ? 'more' : 'fewer'} than ${other} (${sureness}).${where}`;
}

export function Findings({ results, before, chosen, base, onChoose }: FindingsProps) {
  const { replayed, actual, vehicles, targetMinutes, from, to } = chosen;
  const figure = (times: ResponseTimes) => <Text variant="cardTitle">{percent(times.inTime)}</Text>;
  return (
    <>
      <Headline
        figure={`${percent(replayed.inTime)} with ${countOf(vehicles, 'vehicle')}`}
        meaning={`reached within ${targetMinutes} minutes, give or take ${points(shareInTime(chosen.days).margin)}, of ${countOf(replayed.calls, 'call')} from ${formatDate(from)} to ${formatDate(to)}.`}
      />
      {base !== chosen && <Text variant="strong">{verdict(base, chosen)}</Text>}
      {replayed.calls < ENOUGH_CALLS && (
        <Notice
          tone="amber"
          message="These are too few calls to be sure. Replay more weeks, or import past trips."
        />
      )}
      {results.length > 1 && (
        <>
          <FleetCurve results={results} before={before} chosen={chosen} />
          <Text variant="caption">
            Calls reached in time, by fleet size. The band is what chance allows.
            {actual && ' Dashed: what really happened.'}
            {before.length > 0 && ' Grey: the replay before.'}
          </Text>
        </>
      )}
      <Card flush role="group" aria-label="Fleet sizes">
        <ListRow
          title="What really happened"
          detail={
            actual
              ? `${minutesOf(actual)}\n${dotted(`${countOf(actual.calls, 'call')} timed`, 'empty km not recorded')}`
              : 'No arrival was recorded for these calls.'
          }
          trailing={actual && figure(actual)}
        />
        {results.map((result) => (
          <ListRow
            key={result.vehicles}
            title={dotted(countOf(result.vehicles, 'vehicle'), result === chosen && 'on the map')}
            detail={`${minutesOf(result.replayed)}\n${result.emptyKm.toLocaleString('en-IN')} km empty`}
            trailing={figure(result.replayed)}
            onPress={() => onChoose(result.vehicles)}
          />
        ))}
      </Card>
      <Text variant="caption">
        Purple areas gain calls reached in time; outlined orange ones lose. Every vehicle is on duty day and
        night, leaves at once and takes any of these calls; scheduled trips are left out.{' '}
        {chosen.withHindsight &&
          'With little earlier history, the posts were chosen knowing these calls, which flatters them. '}
        {tripsNote(chosen)} {BASIS_NOTES[chosen.basis]}
      </Text>
    </>
  );
}
