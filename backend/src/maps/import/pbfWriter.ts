import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { type ElementOf, FILE_ORDER, KNOWN_FEATURES, type OsmElement } from './pbfBlocks';

// Field numbers are those of fileformat.proto and osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format

const UNITS_PER_DEGREE = 1e7;

type Intern = (text: string) => number;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function deltas(values: number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]!));
}

function framed(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function writeNodes(pbf: PbfWriter, nodes: ElementOf<'node'>[], intern: Intern): void {
  pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
  pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))));
  pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE))));
  const words: number[] = [];
  for (const { tags } of nodes) {
    for (const key in tags) words.push(intern(key), intern(tags[key]!));
    words.push(0);
  }
  pbf.writePackedVarint(10, words);
}

function writeWayOrRelation(pbf: PbfWriter, element: ElementOf<'way' | 'relation'>, intern: Intern): void {
  pbf.writeVarintField(1, element.id);
  pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(intern));
  pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(intern));
  if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
  const roles = element.members.map(({ role }) => intern(role));
  const types = element.members.map(({ type }) => FILE_ORDER[type]);
  pbf.writePackedVarint(8, roles);
  pbf.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
  pbf.writePackedVarint(10, types);
}

/** What an .osm.pbf file starts with. */
export function encodeHeader(
  required: readonly string[] = KNOWN_FEATURES,
  optional: readonly string[] = [],
): Buffer {
  const header = message((pbf) => {
    for (const feature of required) pbf.writeStringField(4, feature);
    for (const feature of optional) pbf.writeStringField(5, feature);
  });
  return framed('OSMHeader', header);
}

/** One block of an .osm.pbf file, which should hold no more than some thousands of elements. */
export function encodeBlock(elements: readonly OsmElement[]): Buffer {
  const strings = new Map([['', 0]]);
  const intern: Intern = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const [nodeGroup, wayGroup, relationGroup] = [new PbfWriter(), new PbfWriter(), new PbfWriter()];
  const nodes = elements.filter((element) => element.type === 'node');
  if (nodes.length > 0) nodeGroup.writeMessage(2, () => writeNodes(nodeGroup, nodes, intern), null);
  for (const element of elements) {
    if (element.type === 'node') continue;
    const [group, field] = element.type === 'way' ? [wayGroup, 3] : [relationGroup, 4];
    group.writeMessage(field, () => writeWayOrRelation(group, element, intern), null);
  }
  const block = message((pbf) => {
    pbf.writeMessage(1, () => strings.forEach((_, text) => pbf.writeStringField(1, text)), null);
    for (const group of [nodeGroup, wayGroup, relationGroup])
      if (group.pos > 0) pbf.writeBytesField(2, group.finish());
  });
  return framed('OSMData', block);
}
