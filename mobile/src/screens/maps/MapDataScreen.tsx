import MapIcon from 'lucide-react-native/icons/map';
import Upload from 'lucide-react-native/icons/upload';
import { QueryView } from '../../components/QueryView';
import { useProfile } from '../../data/session/useProfile';
import { useLayout } from '../../theme/useLayout';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Coverage } from './Coverage';
import { ExtractGuide } from './ExtractGuide';
import { ImportDialog } from './ImportDialog';
import { ImportProgressCard } from './ImportProgressCard';
import { useMapImport } from './useMapImport';

const TWO_COLUMNS_FROM = 1000;

export function MapDataScreen() {
  const { managesMap, organisation } = useProfile();
  const { status, activity, failure, chooseFile, offer } = useMapImport();
  const earlierCities = (status.data?.map?.detailedCities ?? [])
    .map(({ name }) => name)
    .filter((name) => name !== organisation.city);
  const sideBySide = useLayout().pageWidth >= TWO_COLUMNS_FROM;
  const Columns = sideBySide ? Row : Column;
  const upload = (label: string) =>
    managesMap && !activity ? { label, icon: Upload, onPress: chooseFile } : undefined;

  return (
    <Screen
      title="Map data"
      subtitle="The roads and places behind every fare"
      mainAction={status.data?.map ? upload('Replace map') : undefined}
    >
      <QueryView query={status}>
        {({ map, routingProblem }) => (
          <Columns gap="lg" align={sideBySide ? 'flex-start' : 'stretch'}>
            <Column gap="lg" grow={sideBySide}>
              {routingProblem && (
                <Notice tone="amber" title="Distances are only estimates" message={routingProblem} />
              )}
              {failure && (
                <Notice
                  tone="red"
                  title={map ? 'The map was not replaced' : 'The map was not imported'}
                  message={failure}
                />
              )}
              {!managesMap && (
                <Notice message="The map belongs to the whole server, so only its first owner can change it." />
              )}
              {activity && <ImportProgressCard {...activity} />}
              {map && <Coverage map={map} />}
              {!map && !activity && (
                <Card>
                  <EmptyState
                    icon={MapIcon}
                    title="No map yet"
                    message="Until there is one, distances are estimates that a dispatcher must confirm, and search knows only towns and PIN codes."
                    action={upload('Upload a map')}
                  />
                </Card>
              )}
            </Column>
            <Column style={sideBySide && { width: 340 }}>
              <ExtractGuide />
            </Column>
          </Columns>
        )}
      </QueryView>
      {offer && <ImportDialog {...offer} replaces={!!status.data?.map} earlierCities={earlierCities} />}
    </Screen>
  );
}
