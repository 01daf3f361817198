import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { amcheck } from '@electric-sql/pglite/contrib/amcheck';
import { expect, it, onTestFinished } from 'vitest';
import { makeTempDir, removeDir, seedEmbeddedDatabase } from '../../testing/database';
import { startEngine } from './engine';
import { embeddedFolder } from './open';

const EVERY_KIND_OF_FILE = `
  create table kinds (id serial primary key, word text, long text, tags int[], place point);
  alter table kinds alter long set storage external;
  create index on kinds using hash (word);
  create index on kinds using gin (tags);
  create index on kinds using gist (place);
  create index on kinds using spgist (word);
  create index on kinds using brin (id)`;
const addRows = (word) => `insert into kinds (word, long, tags, place)
  select '${word}' || n, repeat('${word}', case when n % 20 = 0 then 900 else n % 7 end), array[n % 9], point(n, n)
  from generate_series(1, 1500) n`;
const READ_BY_EVERY_INDEX = `select (select md5(string_agg(kinds::text, '' order by id)) from kinds) as digest,
  (select count(*) from kinds where word = 'kept21') as by_hash,
  (select count(*) from kinds where tags @> '{3}') as by_gin,
  (select count(*) from kinds where place <@ box '(0,0),(99,99)') as by_gist,
  (select count(*) from kinds where word ^@ 'late1') as by_spgist`;

it('leaves files that an unaltered PostgreSQL recovers after a crash, and finds sound', async () => {
  const root = await makeTempDir();
  onTestFinished(() => removeDir(root));
  await seedEmbeddedDatabase(root);
  const [folder, crashed] = [embeddedFolder(root), path.join(root, 'crashed')];
  const engine = await startEngine(folder, expect.unreachable);
  const run = async (...statements) => {
    for (const statement of statements) await engine.exec(statement);
  };

  await run(EVERY_KIND_OF_FILE, addRows('kept'), addRows('secret'), 'checkpoint');
  await run("delete from kinds where word like 'secret%' or id % 5 = 0", 'vacuum kinds');
  await run("update kinds set long = long || 'more' where id % 3 = 0", 'vacuum kinds', 'checkpoint');
  const { rows: files } = await engine.query(`select pg_relation_filepath(oid) as heap,
    pg_relation_filepath(reltoastrelid) as toast from pg_class where relname = 'kinds'`);
  for (const file of Object.values(files[0]))
    expect(readFileSync(path.join(folder, file)).includes('secret'), file).toBe(false);

  // These reach the copy only through the log.
  await run(addRows('late'), 'delete from kinds where id % 11 = 0');
  const { rows: before } = await engine.query(READ_BY_EVERY_INDEX);
  cpSync(folder, crashed, { recursive: true });
  await engine.close();

  const plain = await PGlite.create(crashed, { extensions: { amcheck } });
  onTestFinished(() => plain.close());
  await plain.exec('create extension amcheck; set enable_seqscan = off');
  expect((await plain.query('show data_checksums')).rows).toEqual([{ data_checksums: 'on' }]);
  expect((await plain.query(READ_BY_EVERY_INDEX)).rows).toEqual(before);
  const { rows: faults } = await plain.query(`select relname, msg
    from pg_class, verify_heapam(oid, check_toast => true) where relkind in ('r', 't', 'S')`);
  expect(faults).toEqual([]);
  await plain.query("select bt_index_parent_check('kinds_pkey', heapallindexed => true)");
  expect((await plain.query("select nextval('kinds_id_seq') > 4500 as goes_on")).rows).toEqual([
    { goes_on: true },
  ]);
});
