import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, readFile, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { request } from 'node:https';
import net from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { sendSms, smsFromEnvironment } from '../backend/src/sms/sms';
import { connect } from '../backend/src/testing/client';
import { makeTempDir, removeDir } from '../backend/src/testing/database';
import { freePort } from '../backend/src/testing/postgresServer';
import { recipe, variablesIn } from '../backend/src/testing/recipes';
import { OWNER_PHONE, setUpOwner, startServer } from '../backend/src/testing/serverProcess';

// The manual's own recipes, against Debian's programs. Only ports and paths are changed.

const NGINX = '/usr/sbin/nginx';
const FAKE_SMS_CENTRE = '/usr/lib/kannel/test/fakesmsc';
const PATIENCE = { timeout: 30_000 };

let folder;
beforeAll(async () => {
  folder = await makeTempDir();
  // nginx's workers give up root.
  await chmod(folder, 0o755);
});
afterAll(() => removeDir(folder));

const inFolder = (name) => path.join(folder, name);
const logs = async (...names) => (await Promise.all(names.map((name) => readFile(inFolder(name))))).join('');

/** Runs a program until the test ends, and gives what it has printed. */
function run(program, args, signal = 'SIGKILL') {
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'] });
  const ended = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  onTestFinished(() => child.kill(signal) && ended);
  return () => output;
}

async function listening(port, output) {
  const dial = () => once(net.connect(port, '127.0.0.1').end(), 'connect').then(() => 'listening', output);
  await expect.poll(dial, PATIENCE).toBe('listening');
}

test.skipIf(!existsSync(NGINX))('nginx passes calls on, and logs no key or link even on a 502', async () => {
  const server = await startServer({ env: { AMBUFLEET_TRUST_PROXY: '127.0.0.1' } });
  onTestFinished(() => server.stop());
  const owner = await setUpOwner(server);
  const { key } = (await owner.send('POST', '/gps/keys', { name: 'Tracker' })).body;

  const servername = 'dispatch.example.org';
  const certify = `req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -subj /CN=${servername} -keyout privkey.pem -out fullchain.pem`;
  execFileSync('openssl', certify.split(' '), { cwd: folder, stdio: 'ignore' });
  const [port, plainPort] = [await freePort(), await freePort()];
  const site = recipe('deploying.md', 'proxy_pass')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('listen 80', `listen 127.0.0.1:${plainPort}`)
    .replaceAll(`/etc/letsencrypt/live/${servername}`, folder)
    .replace('http://127.0.0.1:4400', server.url);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  // Debian's nginx.conf turns both logs on for every site.
  await writeFile(
    inFolder('nginx.conf'),
    `daemon off; pid nginx.pid; error_log error.log; events {}
    http { access_log access.log; ${scratch.join(' ')} ${site} }`,
  );
  const output = run(NGINX, ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'], 'SIGTERM');
  await listening(port, output);

  const ca = await readFile(inFolder('fullchain.pem'));
  async function call(method, address, body) {
    const headers = { host: servername, authorization: `Bearer ${owner.token}`, 'content-type': 'text/csv' };
    const options = { host: '127.0.0.1', port, servername, ca, method, path: address, headers, agent: false };
    const [answer] = await once(request(options).end(body), 'response');
    return { status: answer.statusCode, body: await text(answer) };
  }
  const fix = `/gps/osmand/${key}?id=1&lat=26.9&lon=75.8`;
  expect((await call('GET', fix)).status).toBe(200);
  const token = 'f'.repeat(32);
  expect((await call('GET', `/t?k=${token}`)).status).toBe(200);
  const history = `time,lat,lon\n${'2026-01-01 10:00,26.9,75.8\n'.repeat(50_000)}`;
  expect(await call('POST', '/demand/imports?preview=true', history)).toMatchObject({ status: 200 });

  const plain = {
    host: '127.0.0.1',
    port: plainPort,
    path: fix,
    headers: { host: servername },
    agent: false,
  };
  const [redirect] = await once(get(plain), 'response');
  expect(redirect.resume().headers.location).toBe(`https://${servername}${fix}`);
  await server.end();
  expect((await call('GET', fix)).status).toBe(502);
  expect((await call('GET', '/bookings?q=Kamla')).status).toBe(502);
  expect((await call('GET', `/track/${token}`)).status).toBe(502);
  expect((await logs('error.log', 'access.log')) + output()).not.toMatch(new RegExp(`${key}|${token}|Kamla`));
});

test.skipIf(!existsSync(FAKE_SMS_CENTRE))(
  'Kannel delivers a code, and its refusals are noticed',
  async () => {
    const ports = { 13000: await freePort(), 13001: await freePort(), 13013: await freePort() };
    const centrePort = await freePort();
    const here = (block) =>
      block.replace(/\b130\d\d\b/g, (port) => ports[port]).replaceAll('/var/log/kannel', folder);
    const centreGroup = `group = smsc\nsmsc = fake\nport = ${centrePort}\nconnect-allow-ip = 127.0.0.1\n`;
    await writeFile(inFolder('kannel.conf'), `${here(recipe('sms.md', 'group = core'))}\n${centreGroup}`);
    const env = variablesIn(here(recipe('sms.md', 'cgi-bin/sendsms')));
    const send = (settings, code) =>
      sendSms({ sms: smsFromEnvironment(settings), log: { error() {} } }, OWNER_PHONE, 'sign_in', { code });

    expect((await send(env, '111111')).detail).toContain('ECONNREFUSED');
    await listening(ports[13001], run('/usr/sbin/bearerbox', [inFolder('kannel.conf')]));
    await listening(ports[13013], run('/usr/sbin/smsbox', [inFolder('kannel.conf')]));
    expect(await send(env, '222222')).toMatchObject({
      sent: false,
      detail: expect.stringContaining('3: Queued'),
    });
    const wrongPassword = { ...env, AMBUFLEET_SMS_URL: env.AMBUFLEET_SMS_URL.replace('PASSWORD', 'guess') };
    expect((await send(wrongPassword, '333333')).detail).toMatch(/answered 403: Authorization failed/);

    const received = run(FAKE_SMS_CENTRE, ['-H', '127.0.0.1', '-r', centrePort, '-m', '0', '1 2 text nop']);
    await expect.poll(received, PATIENCE).toContain('222222');
    const inHindi = {
      AMBUFLEET_SMS_URL: `${env.AMBUFLEET_SMS_URL}&coding=2`,
      AMBUFLEET_SMS_SIGN_IN_TEXT: 'कोड {code}',
    };
    expect(await send(inHindi, '444444')).toMatchObject({ sent: true });
    const unescapeBytes = (escaped) => Buffer.from(unescape(escaped.replaceAll('+', ' ')), 'latin1');
    const inUcs2 = () =>
      unescapeBytes(/ucs-2 (\S+)>/.exec(received())?.[1] ?? '')
        .swap16()
        .toString('utf16le');
    await expect.poll(inUcs2, PATIENCE).toBe('कोड 444444');

    const server = await startServer({ env });
    onTestFinished(() => server.stop());
    const anonymous = connect(server.url);
    expect((await anonymous.send('POST', '/auth/otp', { phone: OWNER_PHONE })).body).toEqual({
      sentBy: 'sms',
    });
    const delivery = /<SHANTI \+919800000001 text (?!222222)(\d{6}) is your Ambufleet sign-in code/;
    await expect.poll(received, PATIENCE).toMatch(delivery);
    const [, code] = delivery.exec(received());
    expect((await anonymous.send('POST', '/auth/verify', { phone: OWNER_PHONE, code })).status).toBe(200);
    expect((await logs('bearerbox.log', 'smsbox.log')) + server.output()).not.toContain(code);
  },
);
