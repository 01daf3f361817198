/**
 * `standing` is added to a place's score: callers name a hospital or a locality sooner than a shop.
 * `reachKm` is how far from it something can be and still be said to be there, unless the map knows better.
 * `shownAs` is its kind in the API.
 */
export const KINDS = {
  region: { standing: 0, reachKm: 40, shownAs: 'town' },
  city: { standing: 0.15, reachKm: 20, shownAs: 'town' },
  district_seat: { standing: 0.12, reachKm: 15, shownAs: 'town' },
  town: { standing: 0.04, reachKm: 4, shownAs: 'town' },
  pin_code: { standing: -0.04, reachKm: 4, shownAs: 'pin_code' },
  post_office: { standing: -0.02, reachKm: 3, shownAs: 'post_office' },
  locality: { standing: 0.05, reachKm: 0.6, shownAs: 'locality' },
  /** Where an address gives a locality whose middle is far off. It vouches for what lies there, and is never shown. */
  outskirts: { standing: 0, reachKm: 1, shownAs: 'locality' },
  street: { standing: 0.02, reachKm: 0.6, shownAs: 'street' },
  /** Named for what it stands beside. */
  bus_stop: { standing: 0.01, reachKm: 0.5, shownAs: 'landmark' },
  hospital: { standing: 0.05, reachKm: 0.4, shownAs: 'hospital' },
  landmark: { standing: 0.02, reachKm: 0.4, shownAs: 'landmark' },
  /** A stop of earlier bookings. */
  past_choice: { standing: 0, reachKm: 0.3, shownAs: 'used' },
  shop: { standing: 0, reachKm: 0.3, shownAs: 'landmark' },
  /** One of the operator's that has no pin. It is never shown, but lends its other names to the map's. */
  unpinned_hospital: { standing: 0.05, reachKm: 0.4, shownAs: 'hospital' },
} as const;
export type Kind = keyof typeof KINDS;

interface OfKind {
  kind: Kind;
}

export function isLargeTown({ kind }: OfKind): boolean {
  return kind === 'city' || kind === 'district_seat';
}

export function isTown(place: OfKind): boolean {
  return isLargeTown(place) || place.kind === 'town';
}

export function isPostal({ kind }: OfKind): boolean {
  return kind === 'post_office' || kind === 'pin_code';
}

/** Something that other places lie in. */
export function isArea(place: OfKind): boolean {
  return isTown(place) || isPostal(place) || ['locality', 'outskirts', 'region'].includes(place.kind);
}

/** Something that a driver can stop at. */
export function isSpot(place: OfKind): boolean {
  return !isArea(place) && place.kind !== 'street';
}

const ARTERY_KM = 4;

/** Whole colonies give a main road as their address. */
export function isArtery({ kind, lengthKm }: OfKind & { lengthKm: number }): boolean {
  return kind === 'street' && lengthKm > ARTERY_KM;
}
