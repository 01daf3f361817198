import type { Point } from '@ambufleet/core/geo';
import { Ambulance, createElement, Flag, MapPin, type IconNode } from 'lucide';
import type { Mark } from '../map/surface';
import { color, tones } from '../theme';

/** Room around a disc for its halo. */
const HALO = 8;

function disc(shape: IconNode, radius: number, fill: string): Mark['icon'] {
  const [reach, side] = [radius + HALO, radius * 1.15];
  const glyph = createElement(shape, {
    x: -side / 2,
    y: -side / 2,
    width: side,
    height: side,
    stroke: color.onDark,
  });
  const svg =
    `<svg width="${2 * reach}" height="${2 * reach}" viewBox="${-reach} ${-reach} ${2 * reach} ${2 * reach}">` +
    `<circle r="${reach}" fill="${fill}" fill-opacity="0.18"/>` +
    `<circle r="${radius}" fill="${fill}" stroke="${color.surface}" stroke-width="2.5"/>${glyph.outerHTML}</svg>`;
  return { svg, width: 2 * reach, height: 2 * reach, anchorY: reach };
}

export function marksOf(places: Record<'pickup' | 'drop' | 'vehicle', Point | null>, isOld: boolean): Mark[] {
  const icons = {
    pickup: disc(MapPin, 15, color.pickup),
    drop: disc(Flag, 15, color.drop),
    vehicle: disc(Ambulance, 20, isOld ? tones.grey.solid : color.night),
  };
  return (['pickup', 'drop', 'vehicle'] as const).flatMap((key, level) => {
    const place = places[key];
    return place ? { ...place, key, name: key, level, icon: icons[key], glides: key === 'vehicle' } : [];
  });
}
