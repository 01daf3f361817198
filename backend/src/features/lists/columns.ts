import type { List } from '@ambufleet/core/api/lists';
import type { FieldRule, TableLayout } from '../../csv/layout';
import * as cells from './cells';
import { day, nightCharge, weekdays } from './timeCells';

export interface ListColumn extends FieldRule, cells.Cell {
  /** For the template. A column without one is read, but neither offered nor exported. */
  example?: string;
}

export interface ListLayout extends TableLayout<string> {
  fields: Record<string, ListColumn>;
  /** The names of a sheet that holds this list. */
  sheetNames: RegExp;
}

/** A column is known by its label, and by its other headings, best first. */
function column(label: string, cell: cells.Cell, example?: string, ...others: string[]): ListColumn {
  const own = label.toLowerCase().replace(/\W/g, '');
  const headings = [own, ...others].map((heading) => new RegExp(`^(${heading})((in)?(rs|inr|rupees))?$`));
  return { ...cell, label, example, headings };
}

function layout(sheetNames: RegExp, needed: string[], fields: ListLayout['fields']): ListLayout {
  const needs = needed.map((field) => `“${fields[field]!.label}”`).join(' and ');
  return { sheetNames, fields, needs, isHeader: (found) => needed.every((field) => found.has(field)) };
}

const NUMBER = '(no|num|number|नंबर|नं|संख्या)';
const VEHICLE = '(vehicle|veh|ambulance|amb|वाहन|गाडी)';
const PHONE = `(mobile|mob|phone|ph|tel|telephone|cell|मोबाइल|फोन)${NUMBER}?|contact${NUMBER}`;
const PLATE = `${VEHICLE}?(reg|regn|registration|rc|(number)?plate)${NUMBER}?|${VEHICLE}${NUMBER}`;
const DRIVER = '(driver|pilot|चालक|ड्राइवर)(का)?(name|नाम)?';
const TYPE = [`${VEHICLE}?(type|category|class|प्रकार)|typeof${VEHICLE}`];
const POSITION = 'coordinates|latlon(g)?|(google)?maps?(link|pin)?|position';
const { words, yesOrNo, rupees } = cells;

export const LAYOUTS: Record<List, ListLayout> = {
  hospitals: layout(/hospital|client|customer|अस्पताल/i, ['name'], {
    name: column(
      'Hospital',
      words,
      'City Hospital',
      'hospitalname|nameof(the)?hospital|अस्पताल(कानाम)?',
      'name|नाम',
    ),
    otherNames: column('Other names', cells.several, 'CH, Bada Aspatal', 'alias(es)?|shortname'),
    place: column('Map pin', cells.place, 'A map link, or 26.9052, 75.8157', POSITION),
    billingName: column('Billing contact', words, 'Accounts office', 'billingname|contact(person|name)'),
    billingPhone: column('Billing phone', cells.phone, '0141 2345678', `(billing)?(${PHONE})`),
    billingAddress: column('Billing address', words, '12 Station Road, Jaipur', 'address|पता'),
    gstin: column('GSTIN', words, '08AAACC1234F1Z5', `gst(in)?(reg|regn|registration)?${NUMBER}?|gstinuin`),
    creditDays: column(
      'Credit days',
      cells.quantity('days?'),
      '30 unless given',
      'credit(period)?(indays|days)?',
    ),
    active: column('Active', yesOrNo, 'Yes unless given', 'status'),
  }),
  savedPlaces: layout(/place|landmark|स्थान/i, ['name'], {
    name: column('Place', words, 'City Hospital, emergency gate', 'placename|landmark|स्थान', 'name|नाम'),
    area: column('Area', words, 'Bani Park, Jaipur', 'locality|address|पता'),
    position: column(
      'Map pin',
      words,
      'A map link, or 26.9052, 75.8157. The name and area are searched for unless given.',
      POSITION,
      'location',
    ),
    lat: column('Latitude', words, undefined, 'lat'),
    lon: column('Longitude', words, undefined, 'lon|lng|long'),
    approximate: column('Approximate', yesOrNo, 'Yes if the pin is only the middle of the area'),
    directions: column('Directions', words, 'Second gate, by the chemist', 'notes?|remarks?'),
  }),
  vehicles: layout(/vehicle|ambulance|fleet|वाहन|गाड़ी/i, ['regNumber'], {
    regNumber: column('Registration', words, 'RJ 14 PA 1234', PLATE, VEHICLE),
    type: column('Type', cells.vehicleType, 'BLS, ALS, Patient transport or Mortuary', ...TYPE),
    gpsDeviceId: column(
      'GPS device ID',
      cells.code,
      '860000000000017',
      `(gps)?(device|tracker|imei)(id|imei|${NUMBER})?|gps(id)?`,
    ),
    carries: column(
      'Carries',
      cells.equipment,
      'Oxygen, Suction. The type’s usual equipment unless given.',
      'equipments?',
    ),
    homeStand: column('Home stand', cells.place, 'A place, a map link, or 26.9052, 75.8157', 'stand'),
    maintenance: column('In maintenance', yesOrNo, 'No unless given', 'maintenance'),
  }),
  people: layout(/people|driver|user|staff|employee|dispatcher|coordinator|चालक|ड्राइवर/i, ['name', 'phone'], {
    name: column(
      'Name',
      words,
      'As it should show on a trip',
      `(full|staff|employee|user)name|नाम|${DRIVER}`,
    ),
    phone: column('Mobile', cells.phone, '98290 12345', `(driver)?(${PHONE})`, 'contact'),
    role: column(
      'Role',
      cells.role,
      'Driver unless given; Dispatcher, Coordinator or Admin',
      'desig(nation)?|post|position|job(title)?|(staff|employee|user)(type|category)|पद',
    ),
    hospitalId: column('Hospital', cells.hospital, 'For a coordinator: its name', 'hospitalname'),
    active: column('Active', yesOrNo, 'Yes unless given', 'status'),
  }),
  rateCards: layout(/rate|tariff|fare|price|किराया/i, ['vehicleType', 'baseFare'], {
    vehicleType: column('Vehicle type', cells.vehicleType, 'BLS', ...TYPE, VEHICLE),
    hospitalId: column(
      'Hospital',
      cells.hospital,
      'Its name; everyone unless given',
      'hospitalname|customer',
    ),
    name: column('Card name', words, 'Outstation', 'name|ratecard'),
    baseFare: column('Base fare', rupees, '1000', '(base|basic|min|minimum|fixed)(fare|charges?|rate)?'),
    includedKm: column(
      'Included km',
      cells.quantity('kms?'),
      '10',
      '(included|free|base|min|minimum|upto)kms?|kms?included',
    ),
    perKm: column(
      'Per km',
      cells.rupeesPer('km'),
      '20',
      '(rate|charges?|extra)?(per)?(extra)?km(rate|charges?)|(rate|charges?|extra|rs)(per)?km|eachfurtherkm',
    ),
    waitingPerMin: column(
      'Waiting per minute',
      cells.rupeesPer('min(ute)?'),
      '2',
      'wait(ing)?(charges?|rate|rs)?(per)?min(ute)?',
    ),
    freeWaitingMinutes: column('Free waiting minutes', cells.quantity('min(ute)?s?'), '15'),
    returnPercent: column('Return km %', cells.percentage, '50%', 'return(percent)?'),
    night: column('Night charge', nightCharge, '25% from 22:00 to 06:00'),
    isDefault: column('Default', yesOrNo, 'The first card of a type and hospital unless given'),
  }),
  roster: layout(/roster|shift|duty|duties|ड्यूटी/i, ['driverId', 'vehicleId', 'hours'], {
    driverId: column(
      'Driver',
      cells.driver,
      'Their name or mobile',
      DRIVER,
      '(staff|employee)?name|nameof(the)?driver|नाम',
      `(driver)?(${PHONE})`,
    ),
    vehicleId: column('Vehicle', cells.vehicle, 'Its registration, or the last four digits', PLATE, VEHICLE),
    hours: column(
      'Start',
      words,
      '20:00',
      '(shift|duty)?start(s|time)?|(in|from)time|time(in|from)',
      '(shift|duty)?(hours|timings?|time|समय)',
      'from',
      'shift|duty|पाली',
    ),
    end: column(
      'End',
      words,
      '08:00. An end that is not after the start is on the next day.',
      '(shift|duty)?end(s|time)?|(out|to)time|time(out|to)',
    ),
    weekdays: column(
      'Days',
      weekdays,
      'Mon-Sat, or Mon, Wed, Fri. Every day unless given.',
      '(week|working|duty)?days?|दिन|वार',
    ),
    daysOff: column(
      'Weekly off',
      weekdays,
      undefined,
      '(week(ly)?|day)?(off|holiday|rest)(days?)?|wo(ff)?|(साप्ताहिक)?(अवकाश|छुट्टी)',
    ),
    firstDay: column(
      'First day',
      day,
      '01/01/2027. Today unless given.',
      '(start|from|first)date|(valid|date)?from',
    ),
    lastDay: column('Last day', day, '31/01/2027', '(end|to|last)date|(valid)?(until|till|upto)|dateto'),
    date: column('Date', day, undefined, '(duty|shift)date|दिनांक|तारीख'),
    /** A time or a date, whichever its cells hold. */
    to: column('To', words),
  }),
};
