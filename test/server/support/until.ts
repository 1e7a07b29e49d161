import { setTimeout } from 'node:timers/promises';

/** Polls until `read` gives something truthy, and returns that. */
export async function until<Value>(read: () => Value | Promise<Value>) {
  const deadline = Date.now() + 40_000;
  while (Date.now() < deadline) {
    const value = await read();
    if (value) return value;
    await setTimeout(20);
  }
  throw new Error(`Never came true: ${read}`);
}
