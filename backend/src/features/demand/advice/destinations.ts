import { cellToCenterChild, cellToParent } from 'h3-js';
import { neighboursOf } from '../cells';
import { reachedFrom, type ReachedFrom } from '../model/cover';
import { flatKm, narrowingAt } from '../replay/simulator';
import type { DemandGrid, Site } from './demandGrid';

/** Up to this many sites are all tried. Of more, one in seven is, and the search walks on from the best. */
const MOST_TRIED_IN_FULL = 300;

/** Where vehicles may be sent: the given stands, or anywhere with a road. */
export class Destinations {
  /** Where a search begins. */
  readonly starts: Site[];
  readonly reachedFrom: ReachedFrom;
  readonly areStands: boolean;
  readonly allowed: Set<string>;
  private readonly steps = new Map<Site, Site[]>();
  private readonly kms = new Map<Site, Float32Array>();

  constructor(
    private readonly grid: DemandGrid,
    stands?: readonly string[],
  ) {
    this.allowed = new Set(stands ?? grid.drivableSites());
    this.areStands = stands !== undefined;
    const isThinned = !stands && this.allowed.size > MOST_TRIED_IN_FULL;
    this.starts = [...(isThinned ? this.oneADistrict() : this.allowed)].map((id) => grid.site(id));
    this.reachedFrom = reachedFrom(
      grid.cells.length,
      this.starts.map(({ reach }) => reach),
    );
  }

  allows({ id }: Site): boolean {
    return this.allowed.has(id);
  }

  /** To each start, in a straight line with the usual detour. */
  kmsFrom(site: Site): Float32Array {
    let kms = this.kms.get(site);
    if (!kms) {
      const narrowing = narrowingAt(site.lat);
      kms = new Float32Array(
        this.starts.map((start) => this.grid.travel.detour * flatKm(site, start, narrowing)),
      );
      this.kms.set(site, kms);
    }
    return kms;
  }

  nextTo(site: Site): Site[] {
    let sites = this.steps.get(site);
    if (!sites) {
      sites = neighboursOf(site.id).flatMap((id) => (this.allowed.has(id) ? this.grid.site(id) : []));
      this.steps.set(site, sites);
    }
    return sites;
  }

  private oneADistrict(): Iterable<string> {
    const { resolution } = this.grid.travel;
    const chosen = new Map<string, string>();
    for (const id of this.allowed) {
      const district = cellToParent(id, resolution - 1);
      if (chosen.has(district)) continue;
      const middle = cellToCenterChild(district, resolution);
      chosen.set(district, this.allowed.has(middle) ? middle : id);
    }
    return chosen.values();
  }
}
