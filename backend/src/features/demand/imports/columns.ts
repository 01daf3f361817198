import type { VehicleType } from '@ambufleet/core/api/vehicles';
import type { TableLayout } from '../../../csv/table';

const OF_PICKUP = '(pickup|pick|call|booking|request|trip|incident|patient|source|origin|start|from|gps)';
/** Headings about the other end of the trip, or about something else altogether. */
const ELSEWHERE =
  '(?!.*(drop|dest|hospital|birth|dob|invoice|payment|arriv|end|response|wait|duration|zone))';

function headings(word: string, loosely = word): RegExp[] {
  return [
    new RegExp(`^(pickup|pick)(${word})$`),
    new RegExp(`^(${word})$`),
    new RegExp(`^${OF_PICKUP}(${word})$`),
    new RegExp(`^${ELSEWHERE}.*(${loosely})`),
  ];
}

export const COLUMN_MEANINGS = {
  moment: 'Date and time',
  date: 'Date',
  time: 'Time',
  position: 'Coordinates',
  lat: 'Latitude',
  lon: 'Longitude',
  pin: 'PIN code',
  locality: 'Locality',
  city: 'City',
  vehicleType: 'Vehicle type',
};
export type Column = keyof typeof COLUMN_MEANINGS;

export const HISTORY_LAYOUT: TableLayout<Column> = {
  headings: {
    moment: headings('date(and)?time(ist)?|timestamp', 'date(and)?time|timestamp'),
    date: headings('date|dated|दिनांक|तारीख', '(?<!up)date'),
    time: headings(
      'time|timeist|when|at|समय',
      'time|(scheduled|created|booked|called|requested|received)(at|on)?$',
    ),
    position: headings('lat(itude)?(lon|lng|long|longitude)|coordinates|coords|gps|position', 'coordinates$'),
    lat: [...headings('lat|latt?itude', 'latt?itude|^lat(deg|dd|n$)'), /^y$/],
    lon: [...headings('lon|lng|long|longt?itude', 'longt?itude|^(lon|lng|long)(deg|dd|e$)'), /^x$/],
    pin: headings('pin|pincode|pinno|postcode|postalcode|zip|zipcode', 'pincode|postalcode'),
    locality: [
      ...headings('locality|area|neighbou?rhood|colony|village|क्षेत्र', 'locality|area(name)?$'),
      ...headings('place|location|address|point', 'location|address'),
      /^(pickup|pickupfrom|from|origin)$/,
    ],
    city: headings('city|town', 'city(name)?$').slice(0, 3),
    vehicleType: [
      /^(vehicle|veh|ambulance|amb)(type|category|class)/,
      /^typeof(vehicle|ambulance)$/,
      /^(type|vehicle|ambulance|category)$/,
    ],
  },
  isHeader: (found) =>
    (found.has('moment') || found.has('date') || found.has('time')) &&
    ((found.has('lat') && found.has('lon')) ||
      found.has('position') ||
      found.has('pin') ||
      found.has('locality')),
  needs: 'a time, and either latitude and longitude, a locality or a PIN code',
};

const TYPE_SPELLINGS: [VehicleType, RegExp][] = [
  ['ALS', /^(ac?ls|advance|icu|cardiac|ventilator|typed$)/],
  ['BLS', /^(bls|basic|typec$)/],
  ['PTS', /^(pt[sva]|patienttrans|typeb$)/],
  ['mortuary', /^(mortuary|hearse|deadbody|freezer)/],
];

export function readVehicleType(typed: string): VehicleType | null {
  const letters = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  return TYPE_SPELLINGS.find(([, spelling]) => spelling.test(letters))?.[0] ?? null;
}
