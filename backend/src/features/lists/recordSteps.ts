import { randomUUID } from 'node:crypto';
import type { ExportedList } from '@ambufleet/core/api/lists';
import { fieldText, type FieldValue } from '@ambufleet/core/fieldChanges';
import { flatten } from '@ambufleet/core/fieldParts';
import { changesBetween } from '../audit/auditedEdit';
import type { Directory } from './directory';
import { keyOf, RECORDS } from './records';
import { asBody, BadRow, labelOf, readFields, type Step, type Typed } from './rowFields';

/** Turns a sheet's rows into additions and changes. An empty cell leaves its field as it is. */
export function recordSteps(
  list: ExportedList,
  directory: Directory,
): (typed: Typed, row: number, sheetName: string) => Promise<Step> {
  const { calls, knownBy, alsoUnique, usual, derived, doubtOfNew, unchanging } = RECORDS[list];
  const firstRows = new Map<string, number>();
  const say = (field: string, value: FieldValue | undefined): string =>
    field === 'hospitalId' && value ? directory.nameOf(String(value)) : fieldText(field, value);

  function refuseRepeat(what: string, value: unknown, row: number): void {
    const key = `${what} ${String(value)}`;
    if (firstRows.has(key)) throw new BadRow(`${what} repeats row ${firstRows.get(key)}.`);
    firstRows.set(key, row);
  }

  return async (typed, row, sheetName) => {
    const identity = await readFields(
      list,
      Object.fromEntries(knownBy.map((field) => [field, typed[field]])),
      directory,
    );
    const key = keyOf(list, asBody(list, calls.update, identity, typed));
    if (key.trim()) refuseRepeat('It', key, row);
    const [held, namesake] = directory.withKey(list, key);
    if (namesake) throw new BadRow('You have two of this name, so it could mean either. Rename one first.');

    const fields = {
      ...(await readFields(list, typed, directory, held)),
      ...(await derived?.(typed, directory, held)),
    };
    if (alsoUnique && fields[alsoUnique])
      refuseRepeat(`Its ${labelOf(list, alsoUnique)}`, fields[alsoUnique], row);
    if (!held) {
      const body = asBody(list, calls.create, { ...usual?.(sheetName), ...fields }, typed);
      const id = randomUUID();
      // The first field is the row's title.
      const said = Object.entries(body)
        .filter(([field]) => field !== Object.keys(typed)[0])
        .map(([field, value]) => `${labelOf(list, field)}: ${say(field, flatten(value))}`);
      return {
        outcome: 'added',
        detail: said.concat(doubtOfNew?.(body) ?? []).join(' · '),
        write: { endpoint: calls.create, id, body: { ...body, id } },
        settle: () => directory.put(list, { ...body, id }),
      };
    }

    const wanted = asBody(list, calls.update, fields, typed);
    const fixed = [...knownBy, unchanging?.(wanted, held)];
    const changes = changesBetween(held, wanted).filter(({ field }) => !fixed.includes(field));
    if (changes.length === 0) return { outcome: 'same', detail: '' };
    const body = Object.fromEntries(changes.map(({ field }) => [field, wanted[field]]));
    return {
      outcome: 'changed',
      detail: changes
        .map(({ field, from, to }) => `${labelOf(list, field)}: ${say(field, from)} → ${say(field, to)}`)
        .join(' · '),
      write: { endpoint: calls.update, id: held.id, body },
      settle: () => directory.put(list, { ...held, ...body }),
    };
  };
}
