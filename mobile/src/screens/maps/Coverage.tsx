import { DETAIL_RADIUS_KM, type ImportedMap } from '@ambufleet/core/api/maps';
import { distanceKm } from '@ambufleet/core/geo';
import { describeDetail } from '@ambufleet/core/importPlan';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../data/session/useProfile';
import { MapCanvas } from '../../map/MapCanvas';
import { dotted, formatDate } from '../../text/format';
import { tones } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { MetricTile } from '../../ui/MetricTile';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** A city's own streets spread about this far from its centre. */
const CITY_RADIUS_KM = 10;

/** What the map in use holds, and where it reaches. */
export function Coverage({ map }: { map: ImportedMap }) {
  const { isPhone } = useLayout();
  const { city, centre } = useProfile().organisation;
  const { south, west, north, east } = map.bounds;
  const { camera, areas } = useMemo(() => {
    const ring = [
      { lat: south, lon: west },
      { lat: south, lon: east },
      { lat: north, lon: east },
      { lat: north, lon: west },
    ];
    const { solid } = tones.blue;
    return {
      camera: { key: map.id, points: ring },
      areas: [{ id: 'coverage', ring, fill: solid, opacity: 0, outline: solid, outlineWidth: 2 }],
    };
  }, [map.id, south, west, north, east]);
  const kmTo = (lat: number, lon: number) => Math.ceil(distanceKm({ lat: south, lon: west }, { lat, lon }));
  const missesCity =
    centre && (centre.lat < south || centre.lat > north || centre.lon < west || centre.lon > east);
  const lacksStreets =
    centre &&
    map.detailedCities?.every((other) => distanceKm(other, centre) > DETAIL_RADIUS_KM - CITY_RADIUS_KM);

  return (
    <Column gap="lg">
      {missesCity && (
        <Notice
          tone="amber"
          title={`This map does not cover ${city}`}
          message="Trips there get only an estimated distance. Import an extract that includes your city."
        />
      )}
      {!missesCity && lacksStreets && (
        <Notice
          tone="amber"
          title={`This map lacks most streets of ${city}`}
          message="It was imported for other cities, so search misses addresses in yours, and distances there are rough. Import the same file again to add them."
        />
      )}
      <Grid least={150}>
        <MetricTile tone="blue" label="Area in km" value={`${kmTo(south, east)} × ${kmTo(north, west)}`} />
        <MetricTile tone="blue" label="Roads in km" value={map.roadKm.toLocaleString('en-IN')} />
        <MetricTile tone="green" label="Localities" value={map.localities.toLocaleString('en-IN')} />
        <MetricTile tone="green" label="Hospitals" value={map.hospitals.toLocaleString('en-IN')} />
      </Grid>
      <Card flush title={map.towns.join(', ') || 'Coverage'} action={<Badge tone="green" label="In use" />}>
        <View style={{ height: isPhone ? 300 : 440 }}>
          <MapCanvas label="The area that the map covers" camera={camera} areas={areas} />
        </View>
      </Card>
      {map.detailedCities && <Text tone="muted">{describeDetail(map.detailedCities)}</Text>}
      <Text variant="caption">{dotted(map.fileName, `imported ${formatDate(map.importedAt)}`)}</Text>
    </Column>
  );
}
