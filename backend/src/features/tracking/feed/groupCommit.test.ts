import { expect, it } from 'vitest';
import { GroupCommit } from './groupCommit';

it('writes a pile of requests in bounded groups, and answers each for itself', async () => {
  const sizes = [];
  const intake = new GroupCommit(
    async (group: { reports: []; id: number }[]) => {
      sizes.push(group.length);
      return group.map(({ id }) => id);
    },
    () => 0,
  );
  const ids = Array.from({ length: 600 }, (_, id) => id);
  expect(await Promise.all(ids.map((id) => intake.take({ reports: [], id })))).toEqual(ids);
  expect(sizes).toEqual([1, 256, 256, 87]);
});
