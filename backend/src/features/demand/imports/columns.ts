import { LEFT_OUT, type Claims, type Evidence, type TableLayout } from '../../../csv/layout';
import { momentFields, reconcileMoments, TIME_NOTE } from '../../../csv/momentColumns';
import type { MomentField } from '../../../csv/moments';

const PLACE_FIELDS = ['position', 'lat', 'lon', 'pin', 'locality', 'city'] as const;
export type Column = MomentField | (typeof PLACE_FIELDS)[number] | 'vehicleType';

const PICKUP = 'pick(ed)?(up)?(from)?|from|source|origin|start|incident|scene|पिकअप|घटना|(कहां)?से';
const CALL = 'pick(ed)?(up)?|call(ed|received)?|request(ed)?|trip|journey|incident|कॉल|यात्रा|पिकअप|घटना';
const HOME = /(patient|home|resid|permanent|मरीज|घर).*(address|area|city|pin|lat|lon|lng|पता)/;
/** Headings about the other end of the trip, or about something else altogether. */
const ELSEWHERE = `(?!to(?!wn|day)|.*(${[
  'drop|dest|hospital|to$|arriv|reach|return|clos|complet|finish|end|response|wait|duration',
  'birth|dob|invoice|bill|payment|updat|modif|mail|zone',
  'ड्रॉप|गंतव्य|अस्पताल|तक$|वापसी|पहुंच|जन्म',
].join('|')}))`;

function ofThe(subject: string, word: string, note = ''): RegExp {
  return new RegExp(`^((${subject})(का|की)?(${word})|(${word})(of)?(${subject}))${note}$`);
}

/** Best first: "Call time", then "Time", then any heading with a time in it. */
function headings(subject: string, word: string, loosely: string, note = ''): RegExp[] {
  return [
    ofThe(subject, word, note),
    new RegExp(`^(${word})${note}$`),
    new RegExp(`^${ELSEWHERE}${loosely}`),
  ];
}

const AREA = 'locality|area(name)?|neighbou?rhood|colony|village|क्षेत्र|इलाका|मोहल्ला|कॉलोनी|गांव';
const SPOT = 'place|location|address|point|स्थान|स्थल|जगह|पता';

/** A PIN code or position beside a home address may be the home's, where another column names the pickup. */
function reconcilePlaces(claims: Claims<Column>, { keys }: Evidence): void {
  const keyOf = (field: Column): string => keys[claims.get(field)?.columns[0] ?? LEFT_OUT] ?? '';
  const isOfPickup = (field: Column): boolean => new RegExp(`^(${PICKUP})`).test(keyOf(field));
  if (!PLACE_FIELDS.some(isOfPickup) || !keys.some((key) => HOME.test(key))) return;
  for (const field of PLACE_FIELDS) {
    const claim = claims.get(field);
    if (!claim || claim.rank < 0 || isOfPickup(field)) continue;
    if (HOME.test(keyOf(field))) claims.delete(field);
    else claim.columns.push(LEFT_OUT);
  }
}

/** "Source" may be who referred the call, and "Start" the odometer. */
function doubtLoosePickup(claims: Claims<Column>, { keys }: Evidence): void {
  const claim = claims.get('locality');
  if (!claim || claim.rank < 0 || !claim.columns.every((column) => /^(source|start)$/.test(keys[column]!)))
    return;
  const plain = new RegExp(`^(${AREA}|${SPOT})$`);
  claim.columns.push(...keys.flatMap((key, column) => (plain.test(key) ? column : [])));
}

export const HISTORY_LAYOUT: TableLayout<Column> = {
  fields: {
    ...momentFields(
      headings(
        CALL,
        'dated?|date(and)?time|timestamp|(दिनांक|तारीख|तिथि)((व|और|एवं)?समय)?',
        '.*(date|timestamp|दिनांक|तारीख)',
        TIME_NOTE,
      ),
      headings(
        CALL,
        'time|when|at|समय',
        '(?!.*(date|stamp)).*(time|समय|(scheduled|created|booked|received)(at|on)?$)',
        TIME_NOTE,
      ),
    ),
    position: {
      label: 'Coordinates',
      headings: headings(
        PICKUP,
        'lat(itude)?(lon|lng|long|longitude)|coordinates|coords|gps|position',
        '.*coordinates$',
      ),
    },
    lat: {
      label: 'Latitude',
      headings: [
        ...headings(
          PICKUP,
          'lat|latt?itude|अक्षांश',
          '(.*latt?itude|(gps|call|trip|patient)?lat(deg.*|dd|n)?$)',
        ),
        /^y$/,
      ],
    },
    lon: {
      label: 'Longitude',
      headings: [
        ...headings(
          PICKUP,
          'lon|lng|long|longt?itude|देशांतर',
          '(.*longt?itude|(gps|call|trip|patient)?(lon|lng|long)(deg.*|dd|e)?$)',
        ),
        /^x$/,
      ],
    },
    pin: {
      label: 'PIN code',
      headings: headings(
        PICKUP,
        'pin(code|no)?|post(al)?code|zip(code)?|पिन(कोड)?',
        '.*(pincode|postalcode)',
      ),
    },
    locality: {
      label: 'Place name',
      headings: [
        ofThe(PICKUP, AREA),
        ofThe(PICKUP, `${SPOT}|hospital|`),
        new RegExp(`^(${AREA})$`),
        new RegExp(`^(${SPOT})$`),
        new RegExp(`^${ELSEWHERE}.*(locality|area(name)?$|location|address|पता$)`),
      ],
    },
    city: { label: 'City', headings: [ofThe(PICKUP, 'city|town|शहर'), /^(city|town|शहर)$/] },
    vehicleType: {
      label: 'Vehicle type',
      headings: [
        /^(vehicle|veh|ambulance|amb)(type|category|class)|^(वाहन|गाडी|एम्बुलेंस|एंबुलेंस)(का)?प्रकार$/,
        /^typeof(vehicle|ambulance)$/,
        /^(type|प्रकार)$/,
        /^(ambulance|vehicle|वाहन)$/,
        /^category$/,
      ],
    },
  },
  isHeader: (found) =>
    (found.has('date') || found.has('time')) &&
    ((found.has('lat') && found.has('lon')) ||
      found.has('position') ||
      found.has('pin') ||
      found.has('locality')),
  needs: 'a time, and either latitude and longitude, a locality or a PIN code',
  reconcile(claims, evidence) {
    reconcileMoments(claims, evidence);
    doubtLoosePickup(claims, evidence);
    reconcilePlaces(claims, evidence);
  },
};
