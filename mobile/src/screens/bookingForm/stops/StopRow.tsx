import { savedPlacesApi } from '@ambufleet/core/api/places';
import type { Leg } from '@ambufleet/core/api/routing';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, type TextInput, type ViewProps } from 'react-native';
import { CarriagewayChoice } from '../../../components/place/CarriagewayChoice';
import { MAX_DIRECTIONS_LENGTH } from '../../../components/place/chosenPlace';
import { PlaceBox } from '../../../components/place/PlaceBox';
import { useMay } from '../../../data/session/useProfile';
import { dotted } from '../../../text/format';
import { formatEta, formatKm } from '../../../text/travel';
import { color, gap, size } from '../../../theme';
import { arrowStep, KEEPS_KEYBOARD, type KeyPress } from '../../../ui/browserProps';
import { Field } from '../../../ui/Field';
import { IconButton } from '../../../ui/IconButton';
import { Input } from '../../../ui/Input';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { boardingStop, stopLabel, type FormStop } from '../values';
import { BoardedSpotOffer } from './BoardedSpotOffer';
import { StopHandle } from './StopHandle';
import type { Stops } from './useStops';

interface StopRowProps {
  editor: Stops;
  stop: FormStop;
  index: number;
  isEmergency: boolean;
  /** To the next stop. */
  leg?: Leg;
  isEstimate: boolean;
  dragProps: ViewProps;
  onTyping: () => void;
  onDone: (search?: Promise<unknown>) => void;
}

export function StopRow({
  editor,
  stop,
  index,
  isEmergency,
  leg,
  isEstimate,
  dragProps,
  onTyping,
  onDone,
}: StopRowProps) {
  const { key, place, directions } = stop;
  const count = editor.stops.length;
  const label = stopLabel(index, count);
  const isDrop = index === count - 1;
  const error = editor.errorOf(index);
  const maySave = useMay()(savedPlacesApi.create);
  // An emergency's pin is rough, so the caller's own words come straight after it.
  const wantsWords = isEmergency && !isDrop;
  const wordsBox = useRef<TextInput>(null);

  function goOn(search?: Promise<unknown>): void {
    if (!wantsWords) return onDone(search);
    editor.leave(search);
    wordsBox.current?.focus();
  }

  function moveWithAlt(event: KeyPress): void {
    if (!event.nativeEvent.altKey || arrowStep(event) === 0) return;
    event.preventDefault();
    editor.move(index, index + arrowStep(event));
  }

  return (
    <Row align="flex-start" gap="xs">
      <Column style={styles.besideBox}>
        <StopHandle
          label={label}
          number={index + 1}
          count={count}
          onStep={(step) => editor.move(index, index + step)}
          {...dragProps}
        />
      </Column>
      <Column grow gap="xs">
        <Field label={isEmergency && isDrop ? 'Drop (can come later)' : label} error={error}>
          <PlaceBox
            ref={(box) => editor.attach(key, box)}
            label={label}
            value={stop}
            near={editor.stops.find((other) => other !== stop && other.place)?.place}
            offer={editor.hospitalOffer}
            offersUsualDrops={isDrop}
            hospitalsNear={isEmergency && isDrop ? boardingStop(editor.stops)?.place : null}
            invalid={!!error}
            onChange={(value, found) => {
              if (!value.place && (place || stop.text === '')) onTyping();
              editor.setPlace(key, value, found);
            }}
            onFocus={() => editor.aim(key)}
            onKeyPress={moveWithAlt}
            onDone={goOn}
            after={
              count > 2 &&
              !isDrop && (
                <IconButton
                  icon={X}
                  kind="quiet"
                  label={`Remove ${label}`}
                  style={styles.inBox}
                  onPress={() => editor.remove(key)}
                />
              )
            }
          />
        </Field>
        {(place || directions !== '' || wantsWords) && (
          <Input
            ref={wordsBox}
            aria-label={`Directions for ${label}`}
            placeholder={
              wantsWords ? 'Where exactly, in the caller’s words' : 'Directions: house, floor, lift'
            }
            value={directions}
            maxLength={MAX_DIRECTIONS_LENGTH}
            onChangeText={(text) => editor.setDirections(key, text)}
            onSubmitEditing={() => onDone()}
            frameStyle={styles.directions}
            after={
              maySave &&
              place && (
                <IconButton
                  icon={Star}
                  kind="quiet"
                  label={`Save ${label} as a place`}
                  style={styles.inBox}
                  onPress={() => editor.star({ place, directions })}
                />
              )
            }
            {...KEEPS_KEYBOARD}
          />
        )}
        {place && (!isDrop || place.carriageway) && (
          <CarriagewayChoice
            label={label}
            place={place}
            onChange={(carriageway) => editor.setCarriageway(key, carriageway)}
          />
        )}
        {place?.approximate && (
          <Text variant="caption" tone="amber">
            Approximate: the middle of the area. Drag the pin if you can.
          </Text>
        )}
        {stop === boardingStop(editor.stops) && <BoardedSpotOffer editor={editor} stop={stop} />}
        {leg && (
          <Row gap="xs">
            <ArrowDown size={14} color={color.muted} />
            <Text variant="caption">
              {dotted(formatKm(leg.km), formatEta(leg.minutes), isEstimate && 'estimate')}
            </Text>
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  besideBox: { paddingTop: gap.xl, marginLeft: -gap.xs, width: size.target },
  inBox: { marginRight: -10, marginLeft: -gap.sm },
  directions: { backgroundColor: color.fill, borderColor: color.line },
});
