import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

/** `wanted`, or the next port above it that is free on `host`. */
export async function freePort(host: string, wanted: number, taken?: number): Promise<number> {
  const next = (): Promise<number> => freePort(host, wanted + 1, taken);
  if (wanted === taken) return next();
  const probe = createServer().listen(wanted, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return next();
    throw error;
  }
  await once(probe.close(), 'close');
  return wanted;
}

export function lanAddress(): string {
  const network = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!network) throw new Error('This computer is on no network that a phone could join.');
  return network.address;
}
