import type { FoundPlace } from '@ambufleet/core/api/places';
import { MAX_STOPS, type Carriageway } from '@ambufleet/core/api/routing';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { useEffect, useRef, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import {
  boxHolding,
  NUDGE_KM,
  unnamedPin,
  withWords,
  type BoxValue,
  type ChosenPlace,
} from '../../../components/place/chosenPlace';
import { nameOfPosition } from '../../../data/queries/places';
import { toast } from '../../../ui/toast';
import type { BookingFormState } from '../formSchema';
import {
  blankStop,
  boardingStop,
  isSame,
  positionsOf,
  stopLabel,
  stopPointsOf,
  stopsInUse,
  type FormStop,
} from '../values';
import { directionsAt } from './directions';
import { useKnownPlaces } from './useKnownPlaces';
import { useTypedDistance } from './useTypedDistance';

/** The list of stops and every change to it, whether made in a box, by dragging a row or on the map. */
export function useStops(form: BookingFormState) {
  const stops = useWatch({ control: form.control, name: 'stops' });
  const { errors, isSubmitted } = useFormState({ control: form.control, name: 'stops' });
  const [focusedKey, setFocusedKey] = useState<string | null>(null);
  /** Where the stops were after the last change made on the map, which must not then move under the hand. */
  const [pinned, setPinned] = useState<Point[]>([]);
  const [starred, star] = useState<{ place: ChosenPlace; directions: string } | null>(null);
  const known = useKnownPlaces(form);
  const moveTypedDistance = useTypedDistance(form);
  /** Where each address was first found, so that many small nudges add up to a move. */
  const namedAt = useRef(new Map<string, Point>());
  const boxes = useRef(new Map<string, TextInput>());
  const lookUps = useRef<unknown[]>([]);
  const awaitedKey = useRef<string | null>(null);

  function focus(key: string): void {
    const box = boxes.current.get(key);
    awaitedKey.current = box ? null : key;
    box?.focus();
  }
  useEffect(() => {
    if (awaitedKey.current) focus(awaitedKey.current);
  });

  function change(edit: (current: FormStop[]) => FormStop[]): void {
    const before = form.getValues('stops');
    const after = edit(before);
    moveTypedDistance(stopPointsOf(before), stopPointsOf(after));
    form.setValue('stops', after, { shouldValidate: isSubmitted });
  }

  function update(key: string, edit: (stop: FormStop) => Partial<FormStop>): void {
    change((current) => current.map((stop) => (stop.key === key ? { ...stop, ...edit(stop) } : stop)));
  }

  /** The patient stays with their pickup wherever it moves. */
  function rearrange(arrange: (current: FormStop[]) => FormStop[]): void {
    change((current) =>
      arrange(current.map((stop) => ({ ...stop, boards: stop === boardingStop(current) }))),
    );
  }

  /** A pin that is only nudged, as to a hospital's gate, is still at that address. */
  function isNudge(from: ChosenPlace, to: Point): boolean {
    if (from.address === unnamedPin(from).address) return false;
    const start = namedAt.current.get(from.address) ?? from;
    namedAt.current.set(from.address, start);
    return distanceKm(start, to) <= NUDGE_KM;
  }

  function pin(key: string, point: Point, approximate = false): void {
    const all = form.getValues('stops');
    const before = all.find((stop) => stop.key === key);
    if (!before) return;
    // It may only have gone along the flyover, or to its other side.
    const isClose = before.place && distanceKm(before.place, point) <= NUDGE_KM;
    const place = {
      ...unnamedPin(point),
      approximate,
      carriageway: isClose ? before.place?.carriageway : undefined,
    };
    const address = before.place && isNudge(before.place, place) ? before.place.address : null;
    update(key, () =>
      address ? boxHolding({ ...place, address }) : { ...boxHolding(place), ...directionsAt(before, place) },
    );
    setPinned(positionsOf(form.getValues('stops')));
    setFocusedKey(null);
    if (before.text !== '') {
      const undo = {
        label: 'Undo',
        onPress: () => update(key, () => ({ directionsCameWith: undefined, ...before })),
      };
      toast(`${stopLabel(all.indexOf(before), all.length)} moved.`, { action: undo });
    }
    if (address) return;
    const naming = nameOfPosition(place).then(
      (address) =>
        update(key, ({ place: held }) =>
          held?.address === place.address && distanceKm(held, place) === 0
            ? boxHolding({ ...held, address })
            : {},
        ),
      // The pin stands, under its numbers.
      () => {},
    );
    lookUps.current.push(naming);
  }

  const canAdd = stops.length < MAX_STOPS;
  return {
    ...known,
    stops,
    canAdd,
    /** The stop that a tap on the map would set. */
    target: stops.find(({ key }) => key === focusedKey) ?? stops.find(({ place }) => !place),
    wasPinned: isSame(pinned, positionsOf(stops)),
    errorOf: (index: number) => errors.stops?.[index]?.message,
    /** The stop that is being made a saved place. */
    starred,
    star,
    focus,
    pin,
    /** As `pin`, for a point that may be off the map as it stands. */
    pinFromAfar(key: string, point: Point, approximate: boolean): void {
      pin(key, point, approximate);
      setPinned([]);
    },
    aim: setFocusedKey,
    leave(search?: Promise<unknown>): void {
      setFocusedKey(null);
      lookUps.current.push(search);
    },
    /** A save that overtakes a search or a pin's name waits for it. */
    settled: () => Promise.all(lookUps.current.splice(0)),
    attach(key: string, box: TextInput | null): void {
      if (box) boxes.current.set(key, box);
      else boxes.current.delete(key);
    },
    setPlace(key: string, value: BoxValue, found?: FoundPlace): void {
      if (!found) return update(key, () => value);
      const before = form.getValues('stops').find((stop) => stop.key === key);
      if (!before) return;
      const after = directionsAt(before, found, found.directions);
      // In an emergency the typing goes straight on in the directions.
      const gap =
        found.leftover && !after.directions && form.getValues('priority') === 'emergency' ? ' ' : '';
      update(key, () => ({
        ...value,
        ...after,
        directions: withWords(after.directions, found.leftover) + gap,
      }));
      if (!before.directions || before.directions === after.directions) return;
      const putBack = () =>
        update(key, () => ({
          directions: withWords(before.directions, found.leftover),
          directionsCameWith: undefined,
        }));
      toast('The directions for the earlier place were removed.', {
        action: { label: 'Put back', onPress: putBack },
      });
    },
    setDirections: (key: string, directions: string) =>
      update(key, () => ({ directions, ...(directions === '' && { directionsCameWith: undefined }) })),
    setCarriageway: (key: string, carriageway: Carriageway | undefined) =>
      update(key, ({ place }) => (place ? boxHolding({ ...place, carriageway }) : {})),
    setBoarding: (key: string) => change((all) => all.map((stop) => ({ ...stop, boards: stop.key === key }))),
    add(): void {
      if (!canAdd) return;
      const added = blankStop();
      change((current) => [...current.slice(0, -1), added, ...current.slice(-1)]);
      focus(added.key);
    },
    remove: (key: string) => change((current) => current.filter((stop) => stop.key !== key)),
    move(from: number, to: number): void {
      if (to < 0 || to >= stops.length) return;
      rearrange((current) => {
        const moved = [...current];
        moved.splice(to, 0, ...moved.splice(from, 1));
        return moved;
      });
    },
    /** `order` counts only the stops in use. */
    reorder: (order: number[]) =>
      rearrange((current) => order.flatMap((at) => stopsInUse(current)[at] ?? [])),
  };
}

export type Stops = ReturnType<typeof useStops>;
