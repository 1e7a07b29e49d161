import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { databases } from '@/platform/databases';
import { ServicesContext, type Services } from '@/state/services';
import { Routes } from './Routes';

/** Registers the app, with this device's storage and clock and the services that an entry chose. */
export function start(chosen: Omit<Services, 'databases' | 'clock' | 'newId'>): void {
  const services: Services = { databases, clock: () => Date.now(), newId: randomUUID, ...chosen };
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <Routes />
    </ServicesContext>
  ));
}
