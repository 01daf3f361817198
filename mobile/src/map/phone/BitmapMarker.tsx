import type { Point } from '@ambufleet/core/geo';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Marker, type LatLng, type MapMarker, type MapMarkerProps } from 'react-native-maps';
import type { MarkerIcon } from '../icons';
import type { Mark } from '../surface';
import { hasGoogle } from './provider';
import { turnedPointer } from './turnedPointer';

export function toLatLng({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lon: longitude };
}

/** Only Google's iOS marker has `icon`, and it would wrap an `image` in a view. */
const PICTURE_PROP = hasGoogle && Platform.OS === 'ios' ? 'icon' : 'image';

interface Props {
  mark: Mark;
  bitmapOf: (icon: MarkerIcon) => string | undefined;
  glideMs: number;
  onPress: () => void;
  onMove: (to: Point) => void;
}

export function BitmapMarker({ mark, bitmapOf, glideMs, onPress, onMove }: Props): ReactNode {
  const { icon, level } = mark;
  const pointer = turnedPointer(mark);
  const shared = { at: mark, glideMs: mark.glides ? glideMs : 0, onPress };
  return (
    <>
      {pointer && <Sprite {...shared} icon={pointer} uri={bitmapOf(pointer)} zIndex={2 * level} />}
      {icon && (
        <Sprite
          {...shared}
          icon={icon}
          uri={bitmapOf(icon)}
          zIndex={2 * level + 1}
          accessibilityLabel={mark.name}
          draggable={mark.draggable}
          onDragEnd={({ nativeEvent }) => onMove(fromLatLng(nativeEvent.coordinate))}
        />
      )}
    </>
  );
}

interface SpriteProps extends Omit<MapMarkerProps, 'coordinate'> {
  at: Point;
  icon: MarkerIcon;
  uri: string | undefined;
  glideMs: number;
}

function Sprite({ at, icon, uri, glideMs, ...rest }: SpriteProps): ReactNode {
  const marker = useRef<MapMarker>(null);
  // The last picture stays up while the next is being made.
  const [shownUri, setShownUri] = useState(uri);
  if (uri && uri !== shownUri) setShownUri(uri);

  // Android glides natively on a command; Google's iOS markers ease to a new position by themselves.
  const commanded = Platform.OS === 'android' && glideMs > 0;
  const [origin] = useState(at);
  const { lat, lon } = at;
  const reached = useRef(at);
  useEffect(() => {
    // Animating a marker that is not yet on the map crashes Android, so only a move is animated.
    if (lat === reached.current.lat && lon === reached.current.lon) return;
    reached.current = { lat, lon };
    if (commanded) marker.current?.animateMarkerToCoordinate(toLatLng({ lat, lon }), glideMs);
  }, [commanded, lat, lon, glideMs]);

  return (
    <Marker
      {...rest}
      ref={marker}
      coordinate={toLatLng(commanded ? origin : at)}
      {...(shownUri && { [PICTURE_PROP]: { uri: shownUri } })}
      opacity={shownUri ? 1 : 0}
      anchor={{ x: 0.5, y: icon.anchorY / icon.height }}
      tracksViewChanges={false}
      stopPropagation
    />
  );
}
