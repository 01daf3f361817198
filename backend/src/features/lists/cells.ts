import type { Role } from '@ambufleet/core/api/endpoint';
import { NEED_NAMES, NEEDS } from '@ambufleet/core/api/needs';
import type { CsvValue } from '@ambufleet/core/csv';
import type { FieldValue } from '@ambufleet/core/fieldChanges';
import { PAISE_PER_RUPEE, parseRupees } from '@ambufleet/core/money';
import { formatPhone } from '@ambufleet/core/phone';
import { headingKey } from '../../csv/layout';
import { readNumber } from '../../csv/numbers';
import { quoted } from '../../csv/unreadable';
import { readVehicleType } from '../../csv/vehicleTypes';
import type { Directory } from './directory';

/** Its message ends a sentence that starts with the column's name and the cell's text. */
export class BadCell extends Error {}

export function bad(problem: string): never {
  throw new BadCell(problem);
}

/** How a kind of value goes from a spreadsheet's cell to a record's field, and back. */
export interface Cell {
  /** `held` is what the record has now. */
  read(typed: string, directory: Directory, held: unknown): unknown;
  write?(value: NonNullable<FieldValue>, directory: Directory): CsvValue;
}

export const NONE = /^(no|none|nil|nill|नहीं)$/i;

export const words: Cell = { read: (typed) => typed };

/** Four groups with points may be a tracker's IP address, and five are an IMEI. */
const GROUPED = /^\d{1,3}((,\d{2,3})+|( \d{3})+|(\.\d{3}){4})$/;

/** A spreadsheet takes a long run of digits for a number. */
function readDigits(typed: string): string {
  const [, decimals = '', power] = /^\d(?:[.,](\d+))?e\+?(\d+)$/i.exec(typed) ?? [];
  if (power)
    return decimals.length === Number(power)
      ? typed[0] + decimals
      : bad('has been rounded by the spreadsheet. Format the column as Text, and type it again');
  return typed
    .normalize('NFKC')
    .replace(/^(\d+)\.0+$/, '$1')
    .replace(GROUPED, (digits) => digits.replace(/\D/g, ''));
}

export const code: Cell = { read: readDigits };
export const phone: Cell = { read: readDigits, write: (number) => formatPhone(String(number)) };

export function quantity(unit: string): Cell {
  const ending = new RegExp(` ?(${unit})\\.?$`, 'i');
  return {
    read: (typed) =>
      /^[1-9]\d{0,2},\d{3}\b/.test(typed)
        ? bad('could be two numbers. Leave out the comma')
        : (readNumber(typed.replace(ending, '')) ?? bad('is not a number')),
  };
}

export const percentage: Cell = {
  read(typed) {
    const value = readNumber(typed.replace(/ ?%$/, '')) ?? bad('is not a percentage');
    // A workbook holds a cell that shows 50% as 0.5.
    return value <= 1 && !typed.endsWith('%') ? Math.round(value * 100) : value;
  },
  write: (value) => `${String(value)}%`,
};

export const rupees: Cell = {
  read: (typed) =>
    /^[1-9]\d{0,2}\.\d{3}$/.test(typed)
      ? bad('could be two amounts. Leave out the point, or give two decimals')
      : (parseRupees(typed) ??
        Math.round(
          (readNumber(typed.replace(/\s(?=\d{3}\b)/g, '')) ?? bad('is not an amount in rupees')) *
            PAISE_PER_RUPEE,
        )),
  write: (paise) => Number(paise) / PAISE_PER_RUPEE,
};

/** Also as a tariff is written: `Rs 20/km`, `20/- per km`, `Free`. */
export function rupeesPer(unit: string): Cell {
  const ending = new RegExp(` ?(/|per) ?(${unit})\\.?$`, 'i');
  return {
    ...rupees,
    read: (typed, ...rest) =>
      NONE.test(typed) || /^free$/i.test(typed) ? 0 : rupees.read(typed.replace(ending, ''), ...rest),
  };
}

function oneOf<Value>(spellings: [Value, RegExp][], choices: string): Cell['read'] {
  return (typed) =>
    (spellings.find(([, spelling]) => spelling.test(headingKey(typed))) ?? bad(`is not ${choices}`))[0];
}

export const yesOrNo: Cell = {
  read: oneOf(
    [
      [true, /^(y|yes|true|1|on|active|working|हां)$/],
      [false, /^(n|no|false|0|off|inactive|left|resigned|नहीं)$/],
    ],
    'Yes or No',
  ),
  write: (value) => (value ? 'Yes' : 'No'),
};

export const role: Cell = {
  read: oneOf<Role>(
    [
      ['driver', /^((ambulance)?driver|pilot|चालक|ड्राइवर)$/],
      ['dispatcher', /^(dispatch(er)?|desk|controlroom|डिस्पैचर)$/],
      ['hospital', /^(hospital|(hospital)?coordinator)$/],
      ['admin', /^(admin(istrator)?|एडमिन)$/],
    ],
    'Driver, Dispatcher, Coordinator or Admin',
  ),
  write: (value) => (value === 'hospital' ? 'coordinator' : String(value)),
};

export const vehicleType: Cell = {
  read: (typed) => readVehicleType(typed) ?? bad('is not BLS, ALS, Patient transport or Mortuary'),
};

function partsOf(typed: string): string[] {
  return typed.split(/\s*[,;|]\s*/).filter(Boolean);
}

export const several: Cell = { read: partsOf };

export const equipment: Cell = {
  read: (typed) =>
    partsOf(typed.replace(NONE, '').replace(/[+/&]| and /gi, ',')).map(
      (part) =>
        NEEDS.find((need) => [need, headingKey(NEED_NAMES[need])].includes(headingKey(part))) ??
        bad(`has ${quoted(part)}, which is not one of ${Object.values(NEED_NAMES).join(', ')}`),
    ),
};

export const hospital: Cell = {
  read: (typed, directory) =>
    /^(all|any|everyone)$/i.test(typed) ? undefined : directory.hospitalNamed(typed),
  write: (id, directory) => directory.nameOf(String(id)),
};
export const driver: Cell = {
  ...hospital,
  read: (typed, directory) => directory.driverNamed(readDigits(typed)),
};
export const vehicle: Cell = {
  ...hospital,
  read: (typed, directory) => directory.vehicleNamed(readDigits(typed)),
};
export const place: Cell = { read: (typed, directory, held) => directory.placeNamed(typed, held) };
