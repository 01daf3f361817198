import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const packageDir = path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
export const tileBuilder = path.join(packageDir, process.platform, process.arch, 'valhalla_build_tiles');

export const routingProblem = existsSync(tileBuilder)
  ? null
  : `Road routing needs Linux (x64 or arm64) or a Mac with Apple silicon, and this server is ${process.platform} ${process.arch}.`;

/** The patient pays by the km. Valhalla counts 16 m as a second, so at a half a further km must save a minute. */
const DISTANCE_SHARE = 0.5;
const METRES_A_SECOND = 16;

/** About what the router makes of a stretch of road, in metres of one where time and distance weigh alike. */
export function routingCost(metres: number, kmh: number): number {
  const seconds = (3.6 * metres) / kmh;
  return DISTANCE_SHARE * metres + (1 - DISTANCE_SHARE) * METRES_A_SECOND * seconds;
}

export const COSTING = {
  costing: 'auto',
  costing_options: {
    auto: {
      // With its usual ten minutes, Valhalla can settle for a long way round to a private road.
      destination_only_penalty: 60,
      use_distance: DISTANCE_SHARE,
    },
  },
};

export const MAX_ALTERNATES = 2;

const COSTINGS =
  'auto bus taxi truck pedestrian bicycle motor_scooter motorcycle multimodal transit bikeshare';
const costingLimits = {
  max_distance: 5_000_000,
  max_locations: 20,
  max_matrix_distance: 400_000,
  max_matrix_location_pairs: 2500,
  min_multimodal_walking_distance: 1,
  max_multimodal_walking_distance: 10_000,
};

/**
 * Valhalla's defaults search every side street within 5 km of the destination, but few near the start. Searching
 * both ends alike finds equally good routes in about half the time.
 */
const hierarchyLimits = {
  max_up_transitions: { 1: 400, 2: 300 },
  expand_within_distance: { 0: 1e8, 1: 20_000, 2: 2000 },
};

/** With no database of countries, Valhalla drives on the left. It insists on many settings that routing never reads. */
export function valhallaConfig(tileDir: string, logging: 'std_out' | '' = ''): object {
  return {
    logging: { type: logging, color: false },
    mjolnir: {
      tile_dir: tileDir,
      // Each thread has a cache of its own, emptied when over this. The LRU kind refuses a metro's larger tile.
      max_cache_size: 80 * 1024 ** 2,
      use_simple_mem_cache: true,
      hierarchy: true,
      shortcuts: true,
      include_driveways: true,
    },
    loki: {
      actions: ['route'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
        mvt_max_age: '1800',
      },
    },
    thor: {
      max_reserved_labels_count_astar: 100_000,
      max_reserved_labels_count_bidir_astar: 100_000,
      bidirectional_astar: { threshold_delta: 120, hierarchy_limits: hierarchyLimits },
    },
    meili: {
      mode: 'auto',
      customizable: [],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        search_radius: 50,
        turn_penalty_factor: 0,
      },
      grid: { size: 500, cache_size: 1 },
    },
    service_limits: {
      ...Object.fromEntries(COSTINGS.split(' ').map((costing) => [costing, costingLimits])),
      skadi: { max_shape: 1, min_resample: 10 },
      isochrone: {
        max_contours: 1,
        max_time_contour: 1,
        max_distance: 1,
        max_locations: 1,
        max_distance_contour: 1,
      },
      trace: {
        max_distance: 1,
        max_gps_accuracy: 1,
        max_search_radius: 1,
        max_shape: 1,
        max_alternates: 1,
        max_alternates_shape: 1,
      },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_exclude_polygons_vertices: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 500_000,
      max_alternates: MAX_ALTERNATES,
    },
  };
}
