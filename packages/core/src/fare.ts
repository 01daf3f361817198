import { formatRupees, PAISE_PER_RUPEE } from './money';

/** Money is in paise. */
export interface Rates {
  baseFare: number;
  includedKm: number;
  perKm: number;
  waitingPerMin: number;
}

export interface FareLine {
  kind: 'base' | 'distance' | 'waiting' | 'rounding' | 'adjustment';
  label: string;
  amount: number;
}

export interface Fare {
  fare: number;
  /** They add up to `fare`. */
  lines: FareLine[];
}

const METRES_PER_KM = 1000;

/** The one pricing rule, for the server and for a driver with no signal. */
export function computeFare(rates: Rates, routeKm: number, waitingMinutes = 0): Fare {
  // Whole metres keep the arithmetic in integers, so that the only rounding is the last one.
  const extraMetres = Math.max(0, Math.round((routeKm - rates.includedKm) * METRES_PER_KM));
  const waiting = waitingMinutes * rates.waitingPerMin;
  const milliPaise = (rates.baseFare + waiting) * METRES_PER_KM + extraMetres * rates.perKm;
  const fare = Math.round(milliPaise / (METRES_PER_KM * PAISE_PER_RUPEE)) * PAISE_PER_RUPEE;
  const distance = Math.round((extraMetres * rates.perKm) / METRES_PER_KM);

  const extras: FareLine[] = [
    {
      kind: 'distance',
      label: `${extraMetres / METRES_PER_KM} extra km × ${formatRupees(rates.perKm)}`,
      amount: distance,
    },
    {
      kind: 'waiting',
      label: `Waiting, ${waitingMinutes} min × ${formatRupees(rates.waitingPerMin)}`,
      amount: waiting,
    },
    { kind: 'rounding', label: 'Rounded to the rupee', amount: fare - rates.baseFare - distance - waiting },
  ];
  return {
    fare,
    lines: [
      { kind: 'base', label: `Base fare, ${rates.includedKm} km included`, amount: rates.baseFare },
      ...extras.filter((line) => line.amount !== 0),
    ],
  };
}
