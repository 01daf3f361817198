import { MAX_SEARCH_LENGTH, type FoundPlace } from '@ambufleet/core/api/places';
import type { Point } from '@ambufleet/core/geo';
import Hospital from 'lucide-react-native/icons/hospital';
import { useEffect, useRef } from 'react';
import { useNearestHospitals, usePlaceSearch, useUsualDrops } from '../../data/queries/places';
import { inBrowser, KEEPS_KEYBOARD, type KeyPress } from '../../ui/browserProps';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Input, type InputProps } from '../../ui/Input';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useChoiceList } from '../../ui/useChoiceList';
import { boxHolding, type BoxValue, type ChosenPlace } from './chosenPlace';
import { PlaceChoice } from './PlaceChoice';

interface PlaceBoxProps extends Omit<InputProps, 'value' | 'onChange' | 'onKeyPress'> {
  label: string;
  value: BoxValue;
  /** `found` comes with a place that was chosen from the list. */
  onChange: (value: BoxValue, found?: FoundPlace) => void;
  /** Results near here come first; the organisation's city unless given. */
  near?: Point | null;
  /** While it is empty, offers the places that patients are most often taken to. */
  offersUsualDrops?: boolean;
  /** While it is empty, offers the hospitals nearest to here instead, if any is known. */
  hospitalsNear?: Point | null;
  /** The user has finished with this box, though its `search` may still be under way. */
  onDone?: (search?: Promise<unknown>) => void;
  /** Sees each key first. */
  onKeyPress?: (event: KeyPress) => void;
}

/** One box for a name, a PIN code, coordinates, a plus code, a DIGIPIN or a pasted link. */
export function PlaceBox({
  label,
  value: { text, place },
  onChange,
  near = null,
  offersUsualDrops = false,
  hospitalsNear,
  onDone,
  onKeyPress,
  ...input
}: PlaceBoxProps) {
  const isBlank = text.trim() === '';
  const search = usePlaceSearch(place ? '' : text, near);
  const hospitals = useNearestHospitals(isBlank ? hospitalsNear : null);
  const usual = useUsualDrops(offersUsualDrops && isBlank && hospitals.length === 0);
  const listed = isBlank ? hospitals : search.items;
  const choices = usual.length > 0 ? usual : listed;
  const list = useChoiceList(`Places for ${label}`, choices.length, text, isBlank ? -1 : 0);

  const latest = useRef({ text, onChange, lastPlace: place as ChosenPlace | null });
  useEffect(() => {
    latest.current = { text, onChange, lastPlace: place ?? latest.current.lastPlace };
  });

  function choose(found: FoundPlace): void {
    onChange(boxHolding(found), found);
    onDone?.();
  }

  function submit(): void {
    const highlighted = choices[list.active];
    if (place || (isBlank && !highlighted)) return onDone?.();
    if (isBlank || search.isCurrent || list.active > 0) return highlighted && choose(highlighted);
    // The typist is ahead of the list. Let them go on, and fill the box behind them.
    const filled = search.fetchBest().then(
      (best) => best && latest.current.text === text && latest.current.onChange(boxHolding(best), best),
      // The same failure shows under the box, with Retry.
      () => {},
    );
    onDone?.(filled);
  }

  function pressKey(event: KeyPress): void {
    onKeyPress?.(event);
    const { key, altKey } = event.nativeEvent;
    const { lastPlace } = latest.current;
    if (key === 'Escape' && !place) onChange(lastPlace ? boxHolding(lastPlace) : { text: '', place: null });
    else if (!altKey) list.onKeyPress(event);
  }

  return (
    <Column gap="xs">
      <Input
        aria-label={label}
        placeholder="Landmark, locality, PIN code or link"
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        style={inBrowser({ textOverflow: 'ellipsis' })}
        selectTextOnFocus={!!place}
        onChangeText={(typed) => onChange({ text: typed, place: null })}
        onKeyPress={pressKey}
        onSubmitEditing={submit}
        {...KEEPS_KEYBOARD}
        {...list.boxProps}
        {...input}
      />
      {search.notice && <Notice tone="amber" message={search.notice} />}
      {search.error && (
        <Notice
          tone="red"
          message={`The search failed. ${search.error.message}`}
          action={<Button size="small" kind="secondary" label="Retry" onPress={search.retry} />}
        />
      )}
      {hospitals.length > 0 && <Text variant="caption">Nearest hospitals</Text>}
      {listed.length > 0 && (
        <Card flush {...list.listProps}>
          {listed.map((found, index) => (
            <PlaceChoice
              key={`${found.address} ${found.lat} ${found.lon} ${found.kind}`}
              place={found}
              highlighted={index === list.active}
              onPress={() => choose(found)}
              {...list.choiceProps(index)}
            />
          ))}
        </Card>
      )}
      {isBlank && usual.length > 0 && (
        <Row wrap gap="xs" {...list.listProps}>
          {usual.map((found, index) => (
            <Chip
              key={`${found.address} ${found.lat}`}
              icon={Hospital}
              label={found.name}
              {...(index === list.active && { selected: true, 'aria-checked': undefined })}
              onPress={() => choose(found)}
              {...list.choiceProps(index)}
            />
          ))}
        </Row>
      )}
      {!place && !isBlank && search.isCurrent && choices.length === 0 && !search.notice && (
        <Text variant="caption" role="status">
          Nothing found. Try a nearby landmark, the locality or the PIN code.
        </Text>
      )}
    </Column>
  );
}
