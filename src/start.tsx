import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { databases } from '@/platform/databases';
import { Routes } from '@/platform/screens';
import { openAccounts } from '@/state/openAccounts';
import { ServicesContext, type Services } from '@/state/services';

/** Registers the app, with this device's storage and clock and the services that an entry chose. */
export function start(chosen: Omit<Services, 'databases' | 'clock' | 'newId'>): void {
  const services: Services = { databases, clock: () => Date.now(), newId: randomUUID, ...chosen };
  void preventAutoHideAsync();
  // SQLite starts on its own thread while this one loads the screens.
  openAccounts(services);
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <Routes />
    </ServicesContext>
  ));
}
