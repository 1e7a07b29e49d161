import { createStore } from 'zustand/vanilla';
import type { TabOwnership } from './tabOwnership';

const NAME = 'blendline:databases';
// On a reload the last page's lock takes a moment to go.
const HANDOVER_MS = 600;

const waiting = createStore(() => false);
const channel = new BroadcastChannel(NAME);

// Reloading ends SQLite's worker, and puts this tab behind the one that asked.
channel.onmessage = () => location.reload();

function claim(): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = navigator.locks.request(NAME, () => {
      clearTimeout(handover);
      waiting.setState(false);
      resolve();
      return new Promise<never>(() => undefined);
    });
    const handover = setTimeout(() => waiting.setState(true), HANDOVER_MS);
    request.catch(reject).finally(() => clearTimeout(handover));
  });
}

export const tabOwnership: TabOwnership = {
  claim,
  waiting,
  takeOver: () => channel.postMessage('take over'),
};
