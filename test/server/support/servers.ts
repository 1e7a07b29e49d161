import { createMemoryServer } from '../../support/memoryServer';
import { startServer } from '../../support/server';

export const BOTH_SERVERS = [
  ['PostgreSQL', startServer],
  ['in-memory', createMemoryServer],
] as const;

/** One server for all the tests of a file or block. It is filled in before the first of them. */
export function sharedServer<Server extends { stop(): Promise<unknown> }>(
  start: () => Server | Promise<Server>,
) {
  const server = {} as Server;
  beforeAll(async () => void Object.assign(server, await start()));
  afterAll(() => server.stop());
  return server;
}

/** Returns a function that takes something started, and stops it after the current test. */
export function stoppedAfterEach() {
  const running: { stop(): unknown }[] = [];
  afterEach(async () => {
    for (const part of running.splice(0).reverse()) await part.stop();
  });
  return async <Part extends { stop(): unknown }>(starting: Part | Promise<Part>) => {
    const part = await starting;
    running.push(part);
    return part;
  };
}

export function aClock(start = '2027-01-07T22:00:00.000Z') {
  let time = Date.parse(start);
  return { now: () => time, advance: (ms: number) => void (time += ms) };
}
