import { rateCardInput } from '@ambufleet/core/api/rateCards';
import { computeFare } from '@ambufleet/core/fare';
import { formatRupees } from '@ambufleet/core/money';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Text } from '../../ui/Text';

const ratesOnly = rateCardInput.omit({ name: true, isDefault: true, vehicleType: true, hospitalId: true });

const SAMPLES = [
  { label: '8 km by day', routeKm: 8 },
  { label: '25 km by day, waiting 30 min', routeKm: 25, waitingMinutes: 30 },
  { label: '50 km at night', routeKm: 50, atNight: true },
];

/** What a card that is being typed would charge. */
export function SampleTrips({ typed }: { typed: unknown }) {
  const rateCard = ratesOnly.safeParse(typed).data;
  const fareOf = ({ routeKm, atNight, waitingMinutes }: (typeof SAMPLES)[number]) => {
    const time = rateCard?.night?.[atNight ? 'from' : 'to'] ?? '00:00';
    const terms = { routeKm, source: 'road', scheduledAt: `2000-01-01T${time}:00+05:30` } as const;
    const priced = rateCard && computeFare({ ...terms, rateCard }, { waitingMinutes });
    return priced ? formatRupees(priced.fare) : '—';
  };
  return (
    <Card role="status" aria-label="Sample trips">
      <Text variant="eyebrow">Sample trips</Text>
      {SAMPLES.map((sample) => (
        <Fact key={sample.label} label={sample.label}>
          {fareOf(sample)}
        </Fact>
      ))}
    </Card>
  );
}
