import type { NearHospital } from '@ambufleet/core/api/emergencies';
import type { FoundPlace } from '@ambufleet/core/api/places';
import type { Point } from '@ambufleet/core/geo';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Hospital from 'lucide-react-native/icons/hospital';
import Mailbox from 'lucide-react-native/icons/mailbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Signpost from 'lucide-react-native/icons/signpost';
import Star from 'lucide-react-native/icons/star';
import { dotted } from '../../text/format';
import { formatEta, formatKm } from '../../text/travel';
import type { Tone } from '../../theme';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { compassWord } from './whereItLies';

const KINDS: Record<string, { word?: string; icon: LucideIcon; tone?: Tone }> = {
  hospital: { icon: Hospital, tone: 'red' },
  saved: { word: 'Saved', icon: Star, tone: 'amber' },
  used: { word: 'Used before', icon: Repeat, tone: 'blue' },
  position: { word: 'Pasted position', icon: Crosshair, tone: 'green' },
  street: { word: 'Street', icon: Signpost },
  locality: { word: 'Locality', icon: Building },
  town: { word: 'Town', icon: Building },
  post_office: { word: 'Post office', icon: Mailbox },
  pin_code: { word: 'PIN code', icon: Mailbox },
};

interface PlaceChoiceProps {
  place: FoundPlace & Partial<NearHospital>;
  /** What its distance is measured from. */
  origin: Point | null;
  highlighted: boolean;
  onPress: () => void;
}

export function PlaceChoice({ place, origin, ...rest }: PlaceChoiceProps) {
  const { name, address, kind, approximate, ambiguous, far, distanceKm, roadKm, minutes } = place;
  const { word, icon, tone } = KINDS[kind] ?? { icon: MapPin };
  const area = address
    .split(', ')
    .filter((part) => !name.split(', ').includes(part))
    .join(', ');
  return (
    <ChoiceRow
      {...rest}
      icon={icon}
      tone={tone}
      title={name}
      detail={dotted(word, area, !!far?.state && !area.includes(far.state) && far.state)}
      trailing={
        <Column gap="none" align="flex-end">
          {!!minutes && <Text variant="strong">{formatEta(minutes)}</Text>}
          {roadKm ? (
            <Text variant="caption">{`${formatKm(roadKm)} by road`}</Text>
          ) : (
            !!distanceKm && <Text variant="caption">{formatKm(distanceKm)}</Text>
          )}
          {ambiguous && origin && <Text variant="strong">{compassWord(origin, place)}</Text>}
          {(far || approximate) && (
            <Text variant="caption" tone="amber">
              {far ? 'Far away' : 'Approximate'}
            </Text>
          )}
        </Column>
      }
    />
  );
}
