import { writeFile } from 'node:fs/promises';
import { openToAmbulances } from './emergencyAccess';
import { type OsmElement, readBlocks } from './pbfBlocks';
import { encodeBlock, encodeHeader } from './pbfWriter';

/** Writes the map as an ambulance sees it, for Valhalla and our own builders to read alike. */
export async function copyExtract(
  source: string,
  copy: string,
  trim: (element: OsmElement) => OsmElement | null,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const blocks: Buffer[] = [];
  let later: OsmElement | undefined;
  // Extracts of different days, once merged, hold two versions of what was edited between.
  function isLatest(element: OsmElement): boolean {
    const isOutdated = element.id === later?.id && element.type === later.type;
    later = element;
    return !isOutdated;
  }
  for await (const { elements, bytes } of readBlocks(source, 'backward', onProgress)) {
    const kept = elements
      .map((element) => (isLatest(element) ? trim(element) : null))
      .filter((element) => element !== null)
      .map(openToAmbulances);
    const isUnchanged = elements.every((element, index) => element === kept[index]);
    if (kept.length > 0) blocks.push(isUnchanged ? bytes : encodeBlock(kept.reverse()));
  }
  await writeFile(copy, [encodeHeader(), ...blocks.reverse()]);
}
