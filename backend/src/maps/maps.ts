import { statSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import type { ImportProgress, MapCity, MapStatus } from '@ambufleet/core/api/maps';
import { SECOND } from '@ambufleet/core/time';
import { importMap } from './import/importMap';
import { clearCutShort, findCutShort } from './import/importNote';
import { filesOf, pointerFile, readCurrentMap, type StoredMap } from './mapFolder';
import { estimateRoute } from './routing/estimate';
import { ONLY_STREETS, openRoads, type Roads } from './routing/roads';
import { routingProblem } from './routing/valhalla';
import { openTiles, type Tiles } from './tiles/tiles';
import type { MapInfo, Maps, NamedFeature } from './types';

interface OpenMap {
  stored: StoredMap | null;
  info: MapInfo | null;
  roads: Roads;
  tiles: Tiles;
}

const noRoads: Roads = {
  startRoute: () => {},
  route: async (stops, citySpeedKmh) => estimateRoute(stops, citySpeedKmh, 'No map has been imported yet.'),
  secondRoad: async () => null,
  carriagewaysAt: async () => ONLY_STREETS,
  matrix: async () => null,
  close: async () => {},
};

function open(stored: StoredMap | null): OpenMap {
  return {
    stored,
    info: stored && { ...stored.map, namedFeaturesFile: filesOf(stored.folder).namedFeatures },
    roads: stored ? openRoads(stored) : noRoads,
    tiles: openTiles(stored?.folder),
  };
}

function close({ roads, tiles }: OpenMap): Promise<unknown> {
  return Promise.all([roads.close(), tiles.close()]);
}

/** The map of a data folder, following it as imports replace it. */
export async function openMaps({ dataDir }: { dataDir: string }): Promise<Maps> {
  await clearCutShort(dataDir);
  const pointerVersion = () => statSync(pointerFile(dataDir), { throwIfNoEntry: false })?.mtimeMs;
  const listeners: (() => void)[] = [];
  const closing = new AbortController();
  let seenVersion = pointerVersion();
  let active = open(readCurrentMap(dataDir));
  let importing: MapStatus['importing'] = null;
  let importError: string | null = null;
  let importEnded = Promise.resolve();

  /** Checked on every use, which takes microseconds, so that the call after an import already has the new map. */
  function latest(): OpenMap {
    const version = pointerVersion();
    if (version === undefined || version === seenVersion) return active;
    seenVersion = version;
    void close(active);
    active = open(readCurrentMap(dataDir));
    importError = null;
    for (const listener of listeners) listener();
    return active;
  }
  const watch = setInterval(latest, SECOND).unref();

  function failure(): string | null {
    const cutShort = !importing && findCutShort(dataDir);
    return cutShort
      ? `The import of ${cutShort.fileName} was cut short by a restart or a crash. Import the file again.`
      : importError;
  }

  async function runImport(file: string, fileName: string, cities: readonly MapCity[]): Promise<void> {
    const onProgress = (progress: ImportProgress) => (importing = { ...progress, fileName });
    onProgress({ step: 'reading', percent: 0 });
    importError = null;
    try {
      await importMap({
        file,
        fileName,
        dataDir,
        onProgress,
        cities,
        isUpload: true,
        signal: closing.signal,
      });
    } catch (error) {
      importError = (error as Error).message;
    }
    importing = null;
    await rm(file, { force: true });
  }

  return {
    current: () => latest().info,
    status: () => ({ map: latest().stored?.map ?? null, importing, importError: failure(), routingProblem }),
    onChange: (listener) => void listeners.push(listener),
    startImport(...upload) {
      importEnded = runImport(...upload);
    },
    async namedFeatures() {
      const { info } = latest();
      return info ? (JSON.parse(await readFile(info.namedFeaturesFile, 'utf8')) as NamedFeature[]) : [];
    },
    startRoute: (stops) => latest().roads.startRoute(stops),
    route: (...request) => latest().roads.route(...request),
    secondRoad: (...request) => latest().roads.secondRoad(...request),
    carriagewaysAt: (point) => latest().roads.carriagewaysAt(point),
    matrix: (...request) => latest().roads.matrix(...request),
    tile: (address) => latest().tiles.tile(address),
    async close() {
      clearInterval(watch);
      closing.abort();
      await importEnded;
      await close(active);
    },
  };
}
