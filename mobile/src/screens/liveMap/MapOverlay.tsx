import Flame from 'lucide-react-native/icons/flame';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SilentFeedNotice } from '../../components/alerts/SilentFeedNotice';
import { OfflineNotice } from '../../components/QueryView';
import { corner, gap, lift, size } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Stack';
import { StatusCapsule } from './StatusCapsule';
import type { FleetScene } from './useFleetScene';

/** Keeps the controls off the map's credit. */
const CREDIT_ROOM = 28;

interface MapOverlayProps {
  scene: FleetScene;
  /** The part of the map that nothing covers. */
  clear: { top: number; left: number; bottom: number };
  legend: ReactNode;
  demandShown: boolean;
  onToggleDemand: () => void;
  /** Left out when the map cannot draw. */
  view: { zoomBy: (levels: number) => void; showAll: () => void } | undefined;
}

/** What floats over the map: the capsule and notices at the top, and the round controls. */
export function MapOverlay({ scene, clear, legend, demandShown, onToggleDemand, view }: MapOverlayProps) {
  const { isPhone } = useLayout();
  const { fleet, counts, loaded } = scene;
  const silentSince = fleet.data?.feedSilentSince;
  return (
    <View style={[styles.overlay, clear]}>
      <Column gap="sm" align={isPhone ? 'center' : 'flex-start'} style={styles.passing}>
        {/* First, where a raised sheet leaves it in view. */}
        {fleet.error && (
          <View style={styles.notice}>
            <OfflineNotice query={fleet} />
          </View>
        )}
        {loaded && <StatusCapsule counts={counts} live={!fleet.error && !silentSince} />}
        <View style={styles.notice}>
          {!fleet.error && silentSince && <SilentFeedNotice since={silentSince} />}
        </View>
      </Column>
      <View style={styles.legend}>{legend}</View>
      <Column gap="sm" style={styles.controls}>
        <IconButton
          icon={Flame}
          label="Demand heatmap"
          role="switch"
          aria-checked={demandShown}
          kind={demandShown ? 'dark' : 'floating'}
          onPress={onToggleDemand}
        />
        {view && (
          <IconButton icon={Scan} label="Show the whole fleet" kind="floating" onPress={view.showAll} />
        )}
        {view && !isPhone && (
          <>
            <IconButton icon={Plus} label="Zoom in" kind="floating" onPress={() => view.zoomBy(1)} />
            <IconButton icon={Minus} label="Zoom out" kind="floating" onPress={() => view.zoomBy(-1)} />
          </>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', right: 0, padding: gap.md, pointerEvents: 'box-none' },
  passing: { pointerEvents: 'none' },
  notice: { maxWidth: size.form, borderRadius: corner.card, ...lift },
  legend: {
    position: 'absolute',
    left: gap.md,
    right: size.target + 2 * gap.md,
    bottom: CREDIT_ROOM,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', right: gap.md, bottom: CREDIT_ROOM, pointerEvents: 'box-none' },
});
