import { isPlaced, type ImportReport, type NamedPlace } from '@ambufleet/core/api/historyImports';
import { distanceKm } from '@ambufleet/core/geo';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useProfile } from '../../data/session/useProfile';
import { MapCanvas } from '../../map/MapCanvas';
import type { MapPin } from '../../map/types';
import { countOf, dotted } from '../../text/format';
import { corner, gap, type Tone } from '../../theme';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { ListRow } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PinNameDialog } from './PinNameDialog';

const STATES: Record<NamedPlace['state'], { label: string; tone: Tone }> = {
  doubtful: { label: 'Doubtful', tone: 'amber' },
  unknown: { label: 'Not found', tone: 'red' },
  not_a_place: { label: 'Not a place', tone: 'red' },
  pinned: { label: 'Pinned', tone: 'blue' },
  found: { label: 'Found', tone: 'green' },
};
const NAMES_AT_A_TIME = 50;
const HEIGHT = 360;
/** One outstation pickup in view would shrink the city to a dot. */
const CITY_KM = 25;

function pinsOf(place: NamedPlace, index: number): MapPin[] {
  return place.matches.map(({ lat, lon }, match) => ({
    id: `${index} ${match}`,
    lat,
    lon,
    kind: isPlaced(place) ? 'post' : 'waiting',
    text: `${place.rows}${isPlaced(place) ? '' : '?'}`,
    name: `${place.name}, ${countOf(place.rows, 'row')}`,
  }));
}

/** Each place name in a file, with where it was found. Any can be pinned elsewhere. */
export function PlaceNames({ report, onPinned }: { report: ImportReport; onPinned: () => void }) {
  const { places, placeCount } = report;
  const [limit, setLimit] = useState(NAMES_AT_A_TIME);
  const [pinning, setPinning] = useState<NamedPlace>();
  const pins = useMemo(() => places.flatMap(pinsOf), [places]);
  const { centre } = useProfile().organisation;
  const inCity = pins.filter((pin) => centre && distanceKm(pin, centre) < CITY_KM);
  const open = places.filter((place) => !isPlaced(place)).length;

  return (
    <>
      <Column gap="none">
        <Text variant="cardTitle">
          {places.length < placeCount && `The first ${places.length} of `}
          {countOf(placeCount, 'place name')}
        </Text>
        <Text tone="muted">
          {open > 0
            ? `The rows of ${countOf(open, 'name')} are left out. Tap a name to say where it is.`
            : 'Tap any that is in the wrong place.'}
        </Text>
      </Column>
      <Grid least={340}>
        <Card flush role="group" aria-label="Place names">
          <ScrollView nestedScrollEnabled style={styles.list}>
            {places.slice(0, limit).map((place) => (
              <ListRow
                key={place.name}
                title={place.name}
                detail={dotted(
                  countOf(place.rows, 'row'),
                  place.matches.length > 1
                    ? `may be any of ${place.matches.length} places`
                    : place.matches[0]?.address,
                )}
                trailing={<Badge {...STATES[place.state]} />}
                onPress={() => setPinning(place)}
              />
            ))}
            {places.length > limit && (
              <Button
                kind="secondary"
                label="Show more"
                style={styles.more}
                onPress={() => setLimit(limit + NAMES_AT_A_TIME)}
              />
            )}
          </ScrollView>
        </Card>
        <MapCanvas
          label="Where the names were found"
          style={styles.map}
          pins={pins}
          camera={{ key: 'names', points: inCity.length > 0 ? inCity : pins, maxZoom: 13 }}
          onPinPress={(id) => setPinning(places[parseInt(id)])}
        />
      </Grid>
      {pinning && <PinNameDialog named={pinning} onPinned={onPinned} onClose={() => setPinning(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: HEIGHT },
  more: { margin: gap.md },
  map: { flex: 0, flexBasis: HEIGHT, borderRadius: corner.card },
});
