import { parseCommand } from '../../server/adminCommands';
import { startServer } from '../support/server';
import { signIn } from '../support/serverClient';
import { aClock, sharedServer } from './support/servers';

const clock = aClock();
const server = sharedServer(() => startServer({ clock: clock.now }));
const run = async (line: string) => parseCommand(line.split(' '), clock.now())(server.context.pool);

it('grants Pro to the end of a day, with no grace', async () => {
  const dj = await signIn(server, 'nina@example.com');
  await run('grant-pro Nina@Example.com 2027-02-01');
  clock.advance(Date.parse('2027-02-01T23:59:00Z') - clock.now());
  expect(await dj.pull()).toMatchObject({ plan: 'pro', proExpiresAt: '2027-02-01T23:59:59.999Z' });
  clock.advance(60_000);
  expect((await dj.pull()).plan).toBe('free');
});

it.each([
  ['', 'Usage'],
  ['grant-pro', 'Usage'],
  ['new-epoch --help', 'Usage'],
  ['revoke-pro nina@example.com 2030-01-01', 'Usage'],
  ['grant-pro nina', 'not an e-mail address'],
  ['grant-pro nina@example.com 01/02/2030', 'not a date as YYYY-MM-DD'],
  ['grant-pro nina@example.com 2030-02-30', 'not a date'],
  ['grant-pro nina@example.com 2026-12-31', 'already passed'],
  ['grant-pro nobody@example.com', 'has no account'],
  ['revoke-pro nobody@example.com', 'has no account'],
])('answers "%s" with "%s"', (line, message) => expect(run(line)).rejects.toThrow(message));
