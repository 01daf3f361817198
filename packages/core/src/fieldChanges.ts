import { formatRupees } from './money';
import { formatPhone } from './phone';
import { formatIst } from './time';

export type FieldValue = string | number | boolean | null;

/** Without `from` and `to` where the values are personal, and so kept in an erasable note. */
export interface FieldChange {
  field: string;
  from?: FieldValue;
  to?: FieldValue;
}

type Wording = [label: string, write?: (value: FieldValue) => string];

const rupees = (value: FieldValue) => formatRupees(Number(value));
const percent = (value: FieldValue) => `${String(value)}%`;
const phone = (value: FieldValue) => formatPhone(String(value));
const time = (value: FieldValue) => formatIst(String(value), 'D MMM YYYY HH:mm');

/** Every field that an edit form can change. A name means the same in each kind of record. */
const FIELDS: Record<string, Wording> = {
  name: ['Name'],
  phone: ['Phone', phone],
  role: ['Role', (role) => (role === 'hospital' ? 'hospital coordinator' : String(role))],
  hospitalId: ['Hospital'],
  active: ['Active'],
  regNumber: ['Registration'],
  type: ['Type'],
  carries: ['Carries'],
  gpsDeviceId: ['GPS device ID'],
  standAddress: ['Home stand'],
  maintenance: ['In maintenance'],
  acSource: ['AC source'],
  acInverted: ['Inverted'],
  otherNames: ['Other names'],
  place: ['Pin'],
  billingName: ['Billing contact'],
  billingPhone: ['Billing phone', phone],
  billingAddress: ['Billing address'],
  creditDays: ['Credit days'],
  vehicleType: ['Vehicle type'],
  baseFare: ['Base fare', rupees],
  includedKm: ['Included km'],
  perKm: ['Each further km', rupees],
  waitingPerMin: ['Each minute’s wait', rupees],
  isDefault: ['Default'],
  returnPercent: ['Return km', percent],
  night: ['Night charge'],
  freeWaitingMinutes: ['Free waiting minutes'],
  price: ['Price', rupees],
  unit: ['Charged by'],
  origin: ['From'],
  destination: ['To'],
  bothWays: ['Both ways'],
  maxDiscountPercent: ['Dispatcher’s discount limit', percent],
  driverId: ['Driver'],
  vehicleId: ['Vehicle'],
  staffId: ['Staff member'],
  start: ['Start', time],
  end: ['End', time],
  position: ['Position'],
  area: ['Area'],
  directions: ['Directions'],
  lat: ['Latitude'],
  lon: ['Longitude'],
  approximate: ['Approximate'],
  city: ['City'],
  address: ['Address'],
  gstin: ['GSTIN'],
  upiId: ['UPI ID'],
  citySpeedKmh: ['Usual speed'],
  targetMinutes: ['Response target'],
  pickupMinutes: ['Minutes at each pickup'],
  dropMinutes: ['Minutes at the drop'],
  autoDispatch: ['Dispatch planned runs automatically'],
  standsOnly: ['Wait only at real stands'],
  autoStandby: ['Tell a freed vehicle where to wait'],
  publicAddress: ['Public address'],
  textsLinks: ['Text the link to callers'],
  retentionYears: ['Retention in years'],
};

export const EDITABLE_FIELDS = Object.keys(FIELDS);

export function fieldLabel(field: string): string {
  return FIELDS[field]?.[0] ?? field;
}

export function fieldText(field: string, value: FieldValue = null): string {
  if (value === null) return 'none';
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  return (FIELDS[field]?.[1] ?? String)(value);
}

/** `Base fare: ₹1,000 → ₹1,200`, or only `Name`. */
export function describeChange({ field, from, to }: FieldChange): string {
  const label = fieldLabel(field);
  return to === undefined ? label : `${label}: ${fieldText(field, from)} → ${fieldText(field, to)}`;
}
