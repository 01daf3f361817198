import { alertName, WORST_KIND_FIRST, type Alert, type AlertKind } from '@ambufleet/core/api/alerts';
import BellOff from 'lucide-react-native/icons/bell-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { AcknowledgeDialog } from '../../components/alerts/AcknowledgeDialog';
import { SilentFeedNotice } from '../../components/alerts/SilentFeedNotice';
import { PagedList } from '../../components/PagedList';
import { useAlerts, useOpenAlerts, type AlertFilter } from '../../data/queries/alerts';
import { useNow } from '../../platform/clock';
import { countOf } from '../../text/format';
import { useLayout } from '../../theme/useLayout';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { optionsOf } from '../../ui/option';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { Row } from '../../ui/Stack';
import { AlertCard } from './AlertCard';
import { setSoundOn, soundOn } from './sound';

const VIEW_NAMES = { open: 'To acknowledge', ongoing: 'Ongoing', all: 'All' };
const VIEW_FILTERS: Record<keyof typeof VIEW_NAMES, AlertFilter> = {
  open: { acknowledged: false, order: 'harm' },
  ongoing: { cleared: false, order: 'harm' },
  all: {},
};
const KIND_OPTIONS = [
  { value: 'any' as const, label: 'Any kind' },
  ...WORST_KIND_FIRST.map((kind) => ({ value: kind, label: alertName(kind, '') })),
];

export function AlertsScreen() {
  const [view, setView] = useState<keyof typeof VIEW_NAMES>('open');
  const [kind, setKind] = useState<AlertKind | 'any'>('any');
  const [acknowledging, setAcknowledging] = useState<Alert | 'outage' | null>(null);
  const alerts = useAlerts({ ...VIEW_FILTERS[view], kind: kind === 'any' ? undefined : kind });
  const open = useOpenAlerts().data;
  const sound = useSelector(soundOn.select);
  const now = useNow();
  const { isPhone } = useLayout();

  const lostSignals = open?.items.filter((alert) => alert.kind === 'stale_position').length ?? 0;
  const acknowledgeAll = lostSignals > 1 && (
    <Button
      kind="secondary"
      size="small"
      label="Acknowledge all GPS alerts"
      onPress={() => setAcknowledging('outage')}
    />
  );

  return (
    <Screen
      title="Alerts"
      subtitle={open?.unacknowledged ? `${countOf(open.unacknowledged, 'alert')} to acknowledge` : undefined}
      scroll={false}
      actions={
        <Chip
          icon={sound ? Volume2 : VolumeX}
          label="Sound"
          selected={sound}
          onPress={() => setSoundOn(!sound)}
        />
      }
    >
      {open?.feedSilentSince && <SilentFeedNotice since={open.feedSilentSince} action={acknowledgeAll} />}
      <Row wrap justify="space-between">
        <Segments label="Which alerts" options={optionsOf(VIEW_NAMES)} value={view} onChange={setView} />
        <Row style={{ maxWidth: '100%' }}>
          <Segments
            scroll={isPhone}
            label="Kind of alert"
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
          />
        </Row>
      </Row>
      {!open?.feedSilentSince && kind === 'stale_position' && <Row>{acknowledgeAll}</Row>}
      <PagedList
        query={alerts}
        renderItem={(alert) => (
          <AlertCard alert={alert} now={now} onAcknowledge={() => setAcknowledging(alert)} />
        )}
        empty={
          view === 'open' && kind === 'any' ? (
            <EmptyState
              icon={ShieldCheck}
              tone="green"
              title="Nothing to acknowledge"
              message="You are told here when a trip is not accepted or runs late, a crew sends an SOS, a vehicle leaves its route or loses AC or GPS, or a patient code locks."
              action={{ label: 'See earlier alerts', kind: 'secondary', onPress: () => setView('all') }}
            />
          ) : (
            <EmptyState icon={BellOff} title="No such alerts" />
          )
        }
      />
      {acknowledging && <AcknowledgeDialog alert={acknowledging} onClose={() => setAcknowledging(null)} />}
    </Screen>
  );
}
