import { idSchema } from '@/domain/records';
import { DAY_MS, MINUTE_MS, toTimestamp } from '@/domain/time';
import { anAddress, call, requestCode, signIn } from '../../support/serverClient';
import { otherCode, saved } from '../support/changes';
import { aClock, BOTH_SERVERS, sharedServer } from '../support/servers';

describe.each(BOTH_SERVERS)('accounts on the %s server', (_name, start) => {
  const clock = aClock();
  const server = sharedServer(() => start({ clock: clock.now }));
  const askCode = (email: unknown) => call(server, 'POST /auth/code', { body: { email } });
  const tryCode = (email: string, code: string) =>
    call(server, 'POST /auth/signin', { body: { email, code } });

  it('signs in with a mailed code, however address and code are typed', async () => {
    const code = await requestCode(server, ' Nina@Example.com ');
    const { body } = await tryCode('NINA@example.com', ` ${code.slice(0, 4)}-${code.slice(4)} `);
    expect(body).toEqual({
      token: expect.any(String),
      user: { id: idSchema.parse(body.user.id), email: 'nina@example.com', plan: 'free' },
      serverTime: toTimestamp(clock.now()),
    });

    const again = await signIn(server, 'nina@example.com');
    expect(again.user.id).toBe(body.user.id);
    expect(again.token).not.toBe(body.token);
  });

  it('answers known and unknown addresses alike', async () => {
    const answersTo = async (email: string) => {
      const early = await tryCode(email, '00000000');
      const sent = await askCode(email);
      const wrong = await tryCode(email, otherCode(server.codeFor(email)));
      return [early, sent, wrong].map(({ status, body }) => ({ status, body }));
    };
    const known = await answersTo((await signIn(server)).user.email);
    expect(known.map(({ status }) => status)).toEqual([403, 204, 403]);
    expect(await answersTo(anAddress())).toEqual(known);
  });

  it.each([
    '',
    'nina',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    7,
    null,
  ])('refuses the address %j', async (email) =>
    expect(await askCode(email)).toMatchObject({ status: 400, code: 'invalid_request' }),
  );

  it('takes a code once, for its own address, and only the newest', async () => {
    const [email, neighbour] = [anAddress(), anAddress()];
    await requestCode(server, neighbour);
    const first = await requestCode(server, email);
    const second = await requestCode(server, email);
    expect((await tryCode(email, first)).code).toBe('wrong_code');
    expect((await tryCode(neighbour, second)).code).toBe('wrong_code');

    const race = await Promise.all([1, 2, 3].map(() => tryCode(email, second)));
    expect(race.map(({ status }) => status).sort()).toEqual([200, 403, 403]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 403],
  ])('answers a code that is %i ms old with %i', async (age, status) => {
    const email = anAddress();
    const code = await requestCode(server, email);
    clock.advance(age);
    expect((await tryCode(email, code)).status).toBe(status);
  });

  it('gives 100 parallel guesses five attempts', async () => {
    const email = anAddress();
    const code = await requestCode(server, email);
    const replies = await Promise.all(
      Array.from({ length: 100 }, (_, n) => tryCode(email, otherCode(code, n + 1))),
    );
    expect(replies.filter((reply) => reply.code === 'wrong_code')).toHaveLength(5);
    expect(replies.filter((reply) => reply.code === 'too_many_attempts')).toHaveLength(95);
    expect((await tryCode(email, code)).code).toBe('too_many_attempts');
  });

  it('takes the right code at the fifth attempt, and then counts afresh', async () => {
    const email = anAddress();
    for (let round = 0; round < 2; round++) {
      const code = await requestCode(server, email);
      for (const n of [1, 2, 3, 4]) await tryCode(email, otherCode(code, n));
      expect((await tryCode(email, code)).status).toBe(200);
    }
  });

  it('counts attempts across a resend, until a quarter of an hour has passed', async () => {
    const email = anAddress();
    const first = await requestCode(server, email);
    for (const n of [1, 2, 3]) await tryCode(email, otherCode(first, n));
    clock.advance(14 * MINUTE_MS);
    const second = await requestCode(server, email);
    for (const n of [1, 2]) await tryCode(email, otherCode(second, n));
    expect((await askCode(email)).code).toBe('too_many_attempts');

    clock.advance(MINUTE_MS);
    expect((await tryCode(email, second)).code).toBe('too_many_attempts');
    expect((await tryCode(email, await requestCode(server, email))).status).toBe(200);
  });

  it.each([
    'GET /sync/pull',
    'POST /sync/push',
    'POST /entitlement/verify',
    'POST /auth/signout',
    'DELETE /account',
  ])('asks for a token at %s', async (route) => {
    for (const token of [undefined, 'made-up']) {
      expect(await call(server, route, { token })).toMatchObject({
        status: 401,
        code: 'unauthorized',
      });
    }
  });

  it('signs one device out and leaves the other in', async () => {
    const phone = await signIn(server);
    const laptop = await signIn(server, phone.user.email);
    expect((await phone.send('POST /auth/signout')).status).toBe(204);
    expect((await phone.send('GET /sync/pull')).status).toBe(401);
    expect((await laptop.send('GET /sync/pull')).status).toBe(200);
  });

  it('ends a token after 90 days unused, and not while it is used', async () => {
    const dj = await signIn(server);
    const statusAfter = async (days: number) => {
      clock.advance(days * DAY_MS);
      return (await dj.send('GET /sync/pull')).status;
    };
    expect([await statusAfter(89), await statusAfter(89), await statusAfter(90)]).toEqual([
      200, 200, 401,
    ]);
  });

  it('deletes an account only with a fresh code, and then wholly', async () => {
    const phone = await signIn(server);
    const { email } = phone.user;
    const laptop = await signIn(server, email);
    const neighbour = await signIn(server);
    for (const dj of [phone, neighbour]) await dj.push([saved('Glue')]);

    const stale = await phone.send('DELETE /account', { code: server.codeFor(email) });
    expect(stale).toMatchObject({ status: 403, code: 'wrong_code' });
    expect((await phone.pull()).changes).toHaveLength(1);

    const code = await requestCode(server, email);
    expect((await phone.send('DELETE /account', { code })).status).toBe(204);
    expect((await laptop.send('GET /sync/pull')).status).toBe(401);
    expect((await neighbour.pull()).changes).toHaveLength(1);

    const returned = await signIn(server, email);
    expect(returned.user.id).not.toBe(phone.user.id);
    expect((await returned.pull()).changes).toEqual([]);
  });

  it('tells the plan at sign-in and in every pull', async () => {
    const dj = await signIn(server);
    await server.grantPro(dj.user.email);
    expect(await dj.pull()).toMatchObject({ plan: 'pro', proExpiresAt: null });
    expect((await signIn(server, dj.user.email)).user.plan).toBe('pro');
    await server.revokePro(dj.user.email);
    expect(await dj.pull()).toMatchObject({ plan: 'free', serverTime: toTimestamp(clock.now()) });
  });

  it('refuses every receipt when no store is set up', async () => {
    const dj = await signIn(server);
    const reply = await dj.send('POST /entitlement/verify', { receipt: 'a.b.c' });
    expect(reply).toMatchObject({ status: 501, code: 'store_not_configured' });
  });
});
