import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { toMillis } from '@ambufleet/core/time';
import { packageRoot } from '../../backend/src/paths';
import { smsFromEnvironment } from '../../backend/src/sms/sms';
import { startAmbufleet } from '../../backend/src/start';
import { connect } from '../../backend/src/testing/client';
import { makeTempDir, removeDir } from '../../backend/src/testing/database';

/** What the first release stored. `facts` is what make.mjs noted: sessions, browsers' storage, the API's answers. */
export async function unpackFirstRelease() {
  const root = await makeTempDir();
  const packed = await readFile(path.join(packageRoot, 'integration', 'format1', 'stored.tar.br'));
  execFileSync('tar', ['-x', '-f', '-', '-C', root], { input: brotliDecompressSync(packed) });
  return {
    dataDir: path.join(root, 'data'),
    backup: path.join(root, 'all.backup'),
    facts: JSON.parse(await readFile(path.join(root, 'facts.json'), 'utf8')),
    remove: () => removeDir(root),
  };
}

/** Today's server, at the moment when the first release stopped, with its users still signed in. */
export async function carryOn(storage, facts) {
  let now = toMillis(facts.now);
  const clock = { now: () => now, advance: (milliseconds) => (now += milliseconds) };
  const settings = { host: '127.0.0.1', port: 0, clock, sms: smsFromEnvironment({}) };
  const running = await startAmbufleet({ ...storage, ...settings });
  const members = Object.entries(facts.members).map(([name, member]) => [
    name,
    { ...member, ...connect(running.url, member.token) },
  ]);
  return { ...running, ...Object.fromEntries(members), clock };
}
