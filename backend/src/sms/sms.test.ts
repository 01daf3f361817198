import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createOperator } from '../testing/operator';
import { recipe, variablesIn } from '../testing/recipes';
import { startWorld } from '../testing/world';
import { sendSms, smsFromEnvironment } from './sms';

const PHONE = '+919800000001';
let address, seen, answer, whileSending;

const gateway = createServer(async (request, response) => {
  const { method, url, headers } = request;
  seen = { method, url, headers, body: await readText(request) };
  await whileSending?.();
  response.writeHead(answer.status ?? 200, { connection: 'close' }).end(answer.body ?? url);
});
beforeAll(async () => {
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  address = `127.0.0.1:${gateway.address().port}`;
});
beforeEach(() => void ([answer, whileSending] = [{ body: 'OK' }]));
afterAll(() => void gateway.close());

const settingsOf = (path, rest = {}) => ({
  AMBUFLEET_SMS_URL: `http://${address}${path}`,
  ...Object.fromEntries(Object.entries(rest).map(([name, value]) => [`AMBUFLEET_SMS_${name}`, value])),
});
const send = (env) =>
  sendSms({ sms: smsFromEnvironment(env), log: { error() {} } }, PHONE, 'sign_in', { code: '123456' });

describe('the gateway', () => {
  it("gets the operator's wording, the bare code and each form of the number, encoded", async () => {
    const own = { SIGN_IN_TEXT: 'OTP {code} & "more"', SIGN_IN_TEMPLATE: '1107' };
    await send(settingsOf('/{to10}/{code}?a={to}&b={to91}&t={template}&text={text}', own));
    expect(seen).toMatchObject({
      method: 'GET',
      url: '/9800000001/123456?a=%2B919800000001&b=919800000001&t=1107&text=OTP%20123456%20%26%20%22more%22',
    });
    await send(settingsOf('/', { ...own, BODY: 'unused', SIGN_IN_BODY: '{"text": "{text}"}' }));
    expect(JSON.parse(seen.body)).toEqual({ text: 'OTP 123456 & "more"' });
  });

  it("is called as the manual's android-sms-gateway recipe says", async () => {
    const lines = recipe('sms.md', 'phoneNumbers').replace('PHONE_ADDRESS:8080', address);
    await send(variablesIn(lines.replace('USER:PASSWORD', 'sms:p%40ss')));
    expect(seen).toMatchObject({
      method: 'POST',
      url: '/message',
      headers: { authorization: `Basic ${btoa('sms:p@ss')}`, 'content-type': 'application/json' },
    });
    expect(JSON.parse(seen.body)).toEqual({
      textMessage: { text: '123456 is your Ambufleet sign-in code. It is good for 5 minutes.' },
      phoneNumbers: [PHONE],
    });
  });

  it("is called as the manual's recipe for a provider says", async () => {
    answer = { body: '{"status": "success"}' };
    const lines = recipe('sms.md', 'sms.example.in').replace('https://sms.example.in', `http://${address}`);
    expect(await send(variablesIn(lines))).toMatchObject({ sent: true });
    expect(Object.fromEntries(new URLSearchParams(seen.body))).toMatchObject({
      mobile: '919800000001',
      message: expect.stringMatching(/^123456 .* Shanti Ambulance/),
      template_id: expect.stringMatching(/^\d{19}$/),
    });
  });

  it.each([
    [true, ''],
    [true, '3573686c6c66'],
    [true, '{"type": "success", "message": "3573"}'],
    [true, '{"status": "queued", "error": null, "errors": [], "error_code": 0}'],
    [true, '{"ErrorCode": "000", "ErrorMessage": "Success", "error": false}'],
    [false, '{"type": "error", "message": "Authentication failure"}'],
    [false, '{"Status": "Error", "Details": "Invalid API Key"}'],
    [false, '{"errors": [{"code": 80, "message": "Invalid template"}]}'],
    [false, '{"error": "Insufficient balance"}'],
    [false, '{"return": false}'],
    [false, '[{"success": false}]'],
    [false, '{"response": {"status": "error", "id": "102"}}'],
    [false, 'error | 102 | Authentication failed'],
    [false, 'Invalid Username or Password'],
  ])('has sent (%s) when it answers 200 with %j', async (sent, body) => {
    answer = { body };
    expect(await send(settingsOf('/'))).toMatchObject({ sent });
  });

  it('is judged by the success pattern, where there is one', async () => {
    const env = settingsOf('/', { SUCCESS: '^1701\\|' });
    answer = { body: '1701|abc' };
    expect(await send(env)).toMatchObject({ sent: true });
    answer = { body: '1025' };
    expect(await send(env)).toEqual({
      sent: false,
      detail: 'The gateway answered 200, which does not match the success pattern: 1025',
    });
  });

  it('is quoted without the key, the number or the message that it echoes', async () => {
    answer = { status: 404 };
    const { detail } = await send(settingsOf('/k3y-in-path/send?key=s%26cret&to={to10}&text={text}'));
    expect(detail).toBe('The gateway answered 404: /•••/send?key=•••&to=•••&text=•••');
  });

  it('is not called without a template id that its address needs', async () => {
    expect((await send(settingsOf('/?t={template}'))).detail).toContain('Set AMBUFLEET_SMS_SIGN_IN_TEMPLATE');
  });

  it.each([
    [false, '/otp/{to10}/{code}', {}],
    [false, '/?to={to}&DLT_TE_ID=1107160000000012345&text={text}', {}],
    [false, '/', { BODY: '{"template_id": "1107", "to": "{to}", "message": "{text}"}' }],
    [false, '/?to={to}&otp={text}', {}],
    [false, '/?to={to}', { SIGN_IN_BODY: 'otp={code}' }],
    [true, '/?to={to}&text={text}', {}],
    [true, '/?template_id={template}&text={text}', { SIGN_IN_TEMPLATE: '1', UNACCEPTED_TEMPLATE: '2' }],
    [true, '/', { BODY: 'template=1&text={text}', UNACCEPTED_BODY: 'template=2&text={text}' }],
  ])('chases a trip (%s) through %s %j, and signs in all the same', async (sent, path, rest) => {
    const env = settingsOf(path, rest);
    seen = undefined;
    const parts = { sms: smsFromEnvironment(env), log: { error() {} } };
    const result = await sendSms(parts, PHONE, 'unaccepted', { booking: 'B-000007' });
    expect([result.sent, seen !== undefined]).toEqual([sent, sent]);
    if (!sent) expect(result.detail).toContain('Set AMBUFLEET_SMS_UNACCEPTED_URL');
    expect(await send(env)).toMatchObject({ sent: true });
  });

  it.each([
    ['URL', 'gateway.local', 'must be an http'],
    ['BODY', 'otp={otp}', 'has {otp}, which is not one of'],
    ['HEADERS', 'Basic abc', 'must be a JSON object'],
    ['HEADERS', `{"Authorization": "Basic $(printf 'a:b' | base64)"}`, 'has $(…)'],
    ['SUCCESS', '(', 'must be a regular expression'],
    ['SIGN_IN_TEXT', 'Your OTP is {#var#}', 'must contain {code}'],
  ])('refuses a bad %s at the start', (name, value, words) => {
    expect(() => smsFromEnvironment(settingsOf('/', { [name]: value }))).toThrow(`_${name} ${words}`);
  });
});

describe('a server', () => {
  let world, operator;
  beforeAll(async () => {
    world = await startWorld({ sms: smsFromEnvironment(settingsOf('/?to={to}&code={code}')) });
    operator = await createOperator(world);
  });
  afterAll(() => world.close());

  const ask = (phone) => world.anonymous.send('POST', '/auth/otp', { phone });
  const verify = (phone, code) => world.anonymous.send('POST', '/auth/verify', { phone, code });
  const lastCode = () => seen.url.slice(-6);

  it('logs why a send failed, does not count it, and keeps the earlier code good', async () => {
    const { phone } = (await operator.addUser('driver')).user;
    await ask(phone);
    const earlier = lastCode();
    answer = { status: 401, body: 'Bad key' };
    for (let turn = 0; turn < 6; turn++) expect((await ask(phone)).body.code).toBe('sms_failed');
    expect(world.logLines.join()).toContain('The gateway answered 401: Bad key');
    expect(world.logLines.join()).not.toContain(phone.slice(-10));
    expect((await verify(phone, earlier)).status).toBe(200);
  });

  it('lets nobody guess at a code that was not sent', async () => {
    const { phone } = (await operator.addUser('driver')).user;
    answer = { status: 500 };
    let guess;
    whileSending = async () => (guess = await verify(phone, lastCode()));
    await ask(phone);
    expect([guess.status, (await verify(phone, lastCode())).status]).toEqual([422, 422]);
  });

  it("keeps an admin's code that was issued during a send", async () => {
    const { id, phone } = (await operator.addUser('driver')).user;
    let issued;
    whileSending = async () => (issued = await operator.admin.send('POST', `/users/${id}/sign-in-code`));
    expect((await ask(phone)).body).toEqual({ sentBy: 'admin' });
    expect((await verify(phone, issued.body.code)).status).toBe(200);
  });

  it("sends a test to the admin's own phone, ten times at most", async () => {
    const test = () => operator.admin.send('POST', '/sms/test');
    expect((await test()).body).toEqual({ sent: true, detail: 'The gateway answered 200: OK' });
    expect(seen.url).toBe(`/?to=${encodeURIComponent(operator.admin.user.phone)}&code=000000`);
    answer = { body: 'ERROR no credit' };
    for (let turn = 0; turn < 9; turn++) expect((await test()).body.sent).toBe(false);
    expect((await test()).status).toBe(429);
  });
});
