import type { FamilyView } from '@ambufleet/core/api/familyLink';
import { MAP_CREDIT } from '@ambufleet/core/baseMap';
import type { Point } from '@ambufleet/core/geo';
import { decodePolyline } from '@ambufleet/core/polyline';
import { SECOND } from '@ambufleet/core/time';
import { getVersion, LngLatBounds, Map as MapLibre, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import { baseStyle } from '../map/web/baseStyle';
import { MarkerLayer } from '../map/web/MarkerLayer';
import { AREA_LAYER, overlayStyle } from '../map/web/overlayStyle';
import { size } from '../theme';
import { linkUrl, readRoad } from './link';
import { marksOf } from './marks';
import { roadAhead } from './roadAhead';
import { part, say, type PageState } from './sheet';
import { WORDS } from './words';

const GLIDE_MS = 2 * SECOND;
const ROAD_AT_MOST_EVERY = 20 * SECOND;
/** Close enough to read lanes, with a few streets around. */
const CLOSEST_ZOOM = 15;
/** Keeps marks clear of the capsule above and the sheet's lip below. */
const MARGINS = { top: 88, right: 44, bottom: 60, left: 44 };

const toPosition = ({ lat, lon }: Point): [number, number] => [lon, lat];

function placesOf(view: FamilyView | null | undefined) {
  const { lat, lon } = view?.vehicle ?? {};
  const vehicle = lat != null && lon != null ? { lat, lon } : null;
  return { vehicle, pickup: view?.pickup ?? null, drop: view?.drop ?? null };
}

/** Gives the function that draws each state of the page. Throws where there is no WebGL. */
export async function startTripMap(): Promise<(state: PageState) => void> {
  setWorkerUrl(`/app/maplibre-gl-worker.mjs?v=${getVersion()}`);
  const map = new MapLibre({
    container: part('map'),
    style: overlayStyle(),
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // A tile that cannot be fetched leaves plain ground, and the sheet says when the connection is lost.
  map.on('error', () => {});
  await map.once('style.load');

  const markers = new MarkerLayer(map, () => ({ onMarkPress() {}, onMarkMove() {} }));
  let state: PageState;
  let road = { errand: '', points: [] as Point[], askedAt: 0 };
  let framed: Point[] = [];
  let drawn = '';

  /** The camera follows the trip until the reader moves it, and the button to go back shows. */
  function frame(animate: boolean): void {
    if (framed.length === 0 || !part('recentre').hidden) return;
    const bounds = framed.reduce((box, point) => box.extend(toPosition(point)), new LngLatBounds());
    const card =
      innerWidth >= size.tablet ? document.querySelector('main')!.getBoundingClientRect().right : 0;
    const padding = { ...MARGINS, left: MARGINS.left + card };
    map.fitBounds(bounds, { padding, maxZoom: CLOSEST_ZOOM, linear: true, animate });
  }

  async function askForRoad(): Promise<void> {
    const asked = Object.assign(road, { askedAt: Date.now() });
    const answer = await readRoad().catch(() => null);
    asked.points = decodePolyline(answer?.polyline ?? '');
    draw(state);
  }

  function addGround(mapId: string | null | undefined): void {
    const { source, ground, names } = baseStyle({
      kind: 'own',
      serverUrl: linkUrl,
      version: mapId ?? 'none',
    });
    map.addSource('base', source);
    for (const layer of ground) map.addLayer(layer, AREA_LAYER);
    for (const layer of names) map.addLayer(layer);
  }

  function draw(next: PageState): void {
    const { view, language } = (state = next);
    const places = placesOf(view);
    const errand = JSON.stringify([view?.vehicle?.regNumber, view?.isRelief, places.pickup, places.drop]);
    if (errand !== road.errand) road = { errand, points: [], askedAt: 0 };
    const driving = view?.arrival?.arrivedAt ? null : places.vehicle;
    const ahead = driving ? roadAhead(road.points, driving) : [];
    if (driving && ahead.length === 0 && Date.now() - road.askedAt > ROAD_AT_MOST_EVERY) void askForRoad();

    const marks = marksOf(places, !!view?.arrival?.eta?.oldFixAt);
    map.getCanvas().setAttribute('aria-label', WORDS[language].map);
    // Drawing nothing new spares the phone's battery.
    const picture = JSON.stringify([marks, ahead]);
    if (picture === drawn) return;
    drawn = picture;

    part('map').classList.toggle('drawn', marks.length > 0);
    say('credit', marks.length > 0 && MAP_CREDIT);
    markers.draw(marks, GLIDE_MS);
    void map.getSource<GeoJSONSource>('strokes')?.setData({
      type: 'Feature',
      properties: { kind: 'route' },
      geometry: { type: 'LineString', coordinates: ahead.map(toPosition) },
    });
    framed = [...marks, ...ahead];
    const hasGround = !!map.getSource('base');
    frame(hasGround);
    if (marks.length === 0) part('recentre').hidden = true;
    else if (!hasGround) addGround(view?.mapId);
  }

  map.on('resize', () => frame(false));
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) part('recentre').hidden = false;
  });
  part('recentre').addEventListener('click', () => {
    part('recentre').hidden = true;
    frame(true);
  });
  return draw;
}
