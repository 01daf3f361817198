import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const SOURCES = [
  {
    title: 'Your city and its surroundings',
    how: 'Draw a box round everywhere you drive, choose the format “Protocolbuffer (PBF)”, and a link comes by email in a few minutes.',
    site: 'BBBike',
    url: 'https://extract.bbbike.org/',
  },
  {
    title: 'Several states, for outstation trips',
    how: 'Download the .osm.pbf file of your zone of India, and upload it as it is. Every street is kept around your cities, and the through roads elsewhere.',
    site: 'Geofabrik',
    url: 'https://download.geofabrik.de/asia/india.html',
  },
];

export function ExtractGuide() {
  return (
    <Card title="Where to get a map">
      <Text tone="muted">
        Roads and places come from an OpenStreetMap extract: one free file whose name ends in .osm.pbf. Import
        a fresh one now and then to pick up new roads.
      </Text>
      {SOURCES.map(({ title, how, site, url }) => (
        <Column key={site} gap="sm" align="flex-start">
          <Column gap="none">
            <Text variant="strong">{title}</Text>
            <Text tone="muted">{how}</Text>
          </Column>
          <Button
            role="link"
            kind="secondary"
            size="small"
            icon={ExternalLink}
            label={`Open ${site}`}
            onPress={() => openURL(url)}
          />
        </Column>
      ))}
      <Text variant="caption">Map data © OpenStreetMap contributors, under the Open Database Licence.</Text>
    </Card>
  );
}
