import { type Carriageway, CARRIAGEWAYS, type StopPoint } from '@ambufleet/core/api/routing';
import { useCarriageways } from '../../data/queries/places';
import { nameCarriageway } from '../../text/road';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';

interface CarriagewayChoiceProps {
  /** The stop's. */
  label: string;
  place: StopPoint;
  onChange: (carriageway: Carriageway | undefined) => void;
}

const USUAL = 'usual';

/** Which of the roads at a pin the stop is on. It shows only where a flyover, expressway or underpass is one of them. */
export function CarriagewayChoice({ label, place, onChange }: CarriagewayChoiceProps) {
  const here = useCarriageways(place);
  const chosen = place.carriageway === here?.usual ? undefined : place.carriageway;
  const others = CARRIAGEWAYS.filter(
    (kind) => kind === chosen || (here?.items.includes(kind) && kind !== here.usual),
  );
  if (others.length === 0) return null;
  return (
    <>
      <Segments<Carriageway | typeof USUAL>
        label={`Road at ${label}`}
        value={chosen ?? USUAL}
        onChange={(value) => onChange(value === USUAL ? undefined : value)}
        options={[
          { value: USUAL, label: nameCarriageway(here?.usual) },
          ...others.map((kind) => ({ value: kind, label: nameCarriageway(kind) })),
        ]}
      />
      {chosen && here && !here.items.includes(chosen) && (
        <Text variant="caption" tone="amber">
          The pin is not on that road. Move it there, or choose the street.
        </Text>
      )}
    </>
  );
}
