import { unescape } from 'node:querystring';
import type { Point } from '@ambufleet/core/geo';
import { findCoordinates } from './coordinates';

export const LINK =
  /(?:https?:\/\/|geo:|google\.navigation:|\b(?:www\.|maps\.)?google\.[a-z.]+\/|\b(?:maps\.app\.)?goo\.gl\/|\bplus\.codes\/|\b(?:www\.|ul\.)?waze\.com\/)[^\s<>]+/gi;

export interface LinkContent {
  /** The place itself. */
  position: Point | null;
  /** Only where the sender's map was centred. */
  view: Point | null;
  /** The place's name, or what was searched for. */
  words: string;
}

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const PLACE_POSITION = new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`, 'g');
/** A stop of a link to directions, longitude first. */
const STOP_POSITION = new RegExp(`!1d${DECIMAL}!2d${DECIMAL}`, 'g');
const MARKER = new RegExp(`mlat=${DECIMAL}&mlon=${DECIMAL}`);
const GEO_POSITION = new RegExp(`^geo:${DECIMAL},${DECIMAL}`, 'i');
/** Waze's `ll` is the destination, where Google's is only the view. */
const WAZE_POSITION = new RegExp(
  String.raw`waze\.com/.*?[?&](?:to=ll\.|ll=|latlng=)${DECIMAL},${DECIMAL}`,
  'i',
);
const VIEW = new RegExp(String.raw`(?:/@|[?&](?:s?ll|center|viewpoint)=|#map=\d+/)${DECIMAL}[,/]${DECIMAL}`);
const SUBJECT_PARAMETER = /[?&:](?:q|query|destination|daddr|coordinate)=([^&#]+)/;
const SUBJECT_IN_PATH = /(?:\/(?:place|search)|plus\.codes)\/([^/@?][^/?]*)/;
const LAST_STOP_IN_PATH = /\/dir\/(?:[^/@]*\/)*?([^/@?]+)\/?(?:@|data=|\?|$)/;

function toPoint(match: RegExpMatchArray | null | undefined): Point | null {
  const point = match && { lat: Number(match[1]), lon: Number(match[2]) };
  // "geo:0,0?q=…" is how Android says that it has no position.
  return point && (point.lat !== 0 || point.lon !== 0) ? point : null;
}

function subjectOf(link: string): string {
  const written = (SUBJECT_IN_PATH.exec(link) ??
    LAST_STOP_IN_PATH.exec(link) ??
    SUBJECT_PARAMETER.exec(link))?.[1];
  // A plus sign is a space, except in a plus code that nobody escaped.
  const spaced = (written ?? '').replace(/(?<!^[2-9CFGHJMPQRVWX]{8})\+/g, ' ');
  const subject = unescape(spaced).replace(/^loc:/, '');
  return subject.startsWith('place_id:') || subject.startsWith('data=') ? '' : subject;
}

/** Reads only what is written in the link. Nothing is ever fetched. */
export function readLink(written: string): LinkContent {
  const link = written.replaceAll('&amp;', '&').replace(/[.,;!*_]+$/, '');
  const decoded = unescape(link);
  const subject = subjectOf(link);
  const inSubject = findCoordinates(subject.replace(/\(.*/, ''));
  // A link keeps the places looked at earlier; the one that was shared comes last.
  const stop = toPoint([...decoded.matchAll(STOP_POSITION)].at(-1));
  return {
    position:
      toPoint([...decoded.matchAll(PLACE_POSITION)].at(-1)) ??
      inSubject ??
      (stop && { lat: stop.lon, lon: stop.lat }) ??
      toPoint(MARKER.exec(decoded) ?? GEO_POSITION.exec(decoded) ?? WAZE_POSITION.exec(decoded)),
    view: toPoint(VIEW.exec(decoded)),
    words: inSubject ? (/\((.+)\)/.exec(subject)?.[1] ?? '') : subject,
  };
}
