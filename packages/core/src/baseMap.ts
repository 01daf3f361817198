// Apart from api/maps.ts, so that the family's page can draw the map without loading zod.
export const MAP_CREDIT = '© OpenStreetMap contributors · GeoNames';

/**
 * The base map, as Mapbox vector tiles. A request needs the session's token; a tile with nothing in it is a 204.
 * Add `?v=` and the map's id, and the browser keeps the tile until the map is replaced.
 *
 * | Layer    | Shape   | From zoom                        | Properties                                            |
 * |----------|---------|----------------------------------|-------------------------------------------------------|
 * | town     | point   | 3, thinned; needs no imported map| name, rank (1, the largest, to 3)                     |
 * | coverage | polygon | 0                                | none: the area that the imported map covers           |
 * | land     | polygon | 8, small ones later              | class: park, wood, built, campus, hospital, airport   |
 * | water    | polygon | 6, small ones later              | none; a named one also has a point, with the name     |
 * | waterway | line    | 9                                | class: river, stream; name?                           |
 * | rail     | line    | 9                                | none                                                  |
 * | road     | line    | by class: see ROAD_CLASS_ZOOMS   | class, name?, oneway? (true: in the line's direction) |
 * | place    | point   | 4, thinned                       | class: city, town, suburb, village, neighbourhood; name, rank (1 to 5) |
 * | hospital | point   | 12, thinned                      | name, rank (1, the largest, or 2)                     |
 *
 * `town` leaves out the towns that `place` already has, so both can be drawn.
 */
export const BASE_MAP = { path: '/map/tiles/{z}/{x}/{y}', minZoom: 0, maxZoom: 14 } as const;

/** Google's road map, relayed by the server so that the operator's key stays there. Needs the session's token. */
export const GOOGLE_TILES = { path: '/map/google/tiles/{z}/{x}/{y}', maxZoom: 22 } as const;
