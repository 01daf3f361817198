import type { Point } from '@ambufleet/core/geo';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const SIGNED = String.raw`[-+]?${NUMBER}`;
/** Degrees, then perhaps minutes and seconds, with their marks or only spaces between. */
const ANGLE = String.raw`(-?${NUMBER})\s*°?(?:(?<=[°\s])\s*(${NUMBER})\s*'?(?:(?<=['\s])\s*(${NUMBER})\s*"?)?)?`;
const BETWEEN = String.raw`[\s,;/]`;
const START = String.raw`(?<![\w.])`;

const WITH_LETTERS_AFTER = new RegExp(
  String.raw`${START}${ANGLE}\s*([NSEW])${BETWEEN}*${ANGLE}\s*([NSEW])\b`,
  'i',
);
const WITH_LETTERS_BEFORE = new RegExp(String.raw`\b([NSEW]) ?${ANGLE}${BETWEEN}*([NSEW]) ?${ANGLE}`, 'i');
const WITH_MARKS_ONLY = new RegExp(
  String.raw`${START}(?=[-\d.]+\s*°)${ANGLE}${BETWEEN}+(?=[-\d.]+\s*°)${ANGLE}`,
);
const LABELLED = new RegExp(
  String.raw`\blat\w*[\s:="]*(${SIGNED})\W+(?:lon|lng)[a-z]*[\s:="]*(${SIGNED})`,
  'i',
);
const ALONE = new RegExp(
  String.raw`^[\s(\[]*(${SIGNED})(?:\s*[,;]\s*|(?<=\.\d+)${BETWEEN}+)(${SIGNED})[\s)\]]*$`,
);
/** Within a message it takes three decimals to tell a position from a time or a price. */
const IN_A_MESSAGE = new RegExp(String.raw`${START}(-?\d{1,3}\.\d{3,})${BETWEEN}+\+?(-?\d{1,3}\.\d{3,})`);

type Parts = (string | undefined)[];

function toDegrees([degrees = '', minutes = '0', seconds = '0']: Parts, letter = ''): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || /[SW]/i.test(letter) ? -size : size;
}

function fromAngles(first: Parts, firstLetter = '', second: Parts, secondLetter = ''): Point | null {
  const [a, b] = [toDegrees(first, firstLetter), toDegrees(second, secondLetter)];
  const [firstIsLon, secondIsLon] = [/[EW]/i.test(firstLetter), !/[NS]/i.test(secondLetter)];
  if (firstIsLon === secondIsLon) return null;
  return firstIsLon ? { lat: b, lon: a } : { lat: a, lon: b };
}

export function isOnEarth({ lat, lon }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** The two numbers as written, which may be out of range. */
export function findCoordinates(written: string): Point | null {
  const text = written
    .replace(/[º˚]|\s?deg\b/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replaceAll('−', '-')
    .replace(/\s+/g, ' ');
  let match = WITH_LETTERS_AFTER.exec(text);
  if (match) return fromAngles(match.slice(1, 4), match[4], match.slice(5, 8), match[8]);
  match = WITH_LETTERS_BEFORE.exec(text);
  // Without a fraction or a degree mark, "S 12, E 4" is a house.
  if (match && /[.°]|\d \d/.test(match[0])) {
    return fromAngles(match.slice(2, 5), match[1], match.slice(6, 9), match[5]);
  }
  match = WITH_MARKS_ONLY.exec(text);
  if (match) return fromAngles(match.slice(1, 4), '', match.slice(4, 7));
  match = LABELLED.exec(text) ?? ALONE.exec(text) ?? IN_A_MESSAGE.exec(text);
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}
