import { MAX_SEARCH_LENGTH, type FoundPlace } from '@ambufleet/core/api/places';
import type { Point } from '@ambufleet/core/geo';
import Hospital from 'lucide-react-native/icons/hospital';
import { useEffect, useRef, useState } from 'react';
import { useNearestHospitals, usePlaceSearch, useUsualDrops } from '../../data/queries/places';
import { useProfile } from '../../data/session/useProfile';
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
import { PlaceQuestion } from './PlaceQuestion';
import { describeFar, needsConfirming } from './whereItLies';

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
  /** While it is empty, comes before the usual drops. */
  offer?: FoundPlace | null;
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
  offer,
  onDone,
  onKeyPress,
  ...input
}: PlaceBoxProps) {
  const isBlank = text.trim() === '';
  const search = usePlaceSearch(place ? '' : text, near);
  const hospitals = useNearestHospitals(isBlank ? hospitalsNear : null);
  const usualDrops = useUsualDrops(offersUsualDrops && isBlank && hospitals.length === 0);
  const usual =
    offer && isBlank && hospitals.length === 0
      ? [offer, ...usualDrops.filter(({ name }) => name !== offer.name)]
      : usualDrops;
  const listed = isBlank ? hospitals : search.items;
  const choices = usual.length > 0 ? usual : listed;
  const restingAt = isBlank || listed[0]?.ambiguous ? -1 : 0;
  const list = useChoiceList(`Places for ${label}`, choices.length, text, restingAt);
  const { centre } = useProfile().organisation;
  const [question, setQuestion] = useState<{ text: string; about?: FoundPlace } | null>(null);
  if (question && (place || question.text !== text)) setQuestion(null);

  const latest = useRef({ text, onChange, lastPlace: place as ChosenPlace | null });
  useEffect(() => {
    latest.current = { text, onChange, lastPlace: place ?? latest.current.lastPlace };
  });

  function take(found: FoundPlace): void {
    onChange(boxHolding(found), found);
    onDone?.();
  }

  function choose(found: FoundPlace | undefined): void {
    if (found && !needsConfirming(found, near)) take(found);
    else setQuestion({ text, about: found });
  }

  function fillBehind(best: FoundPlace | undefined): void {
    if (!best || latest.current.text !== text) return;
    if (best.ambiguous) setQuestion({ text });
    else if (needsConfirming(best, near)) setQuestion({ text, about: best });
    else latest.current.onChange(boxHolding(best), best);
  }

  function submit(): void {
    const highlighted = choices[list.active];
    if (place || (isBlank && !highlighted)) return onDone?.();
    if (isBlank || search.isCurrent) return choices.length > 0 ? choose(highlighted) : undefined;
    // The arrows were moved in the list for earlier text, so neither that row nor the new first one is meant.
    if (list.active > restingAt) return setQuestion({ text });
    // The typist is ahead of the list. Let them go on, and fill the box behind them. A failure shows under it.
    const filled = search.fetchBest().then(fillBehind, () => {});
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
      {question && <PlaceQuestion about={question.about} onConfirm={take} />}
      {place?.far && (
        <Text variant="caption" tone="amber">
          {describeFar(place.far)}
        </Text>
      )}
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
              // Two results can be alike in every field, and a repeated key leaves its row behind.
              key={index}
              origin={near ?? centre}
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
              key={index}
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
