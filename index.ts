import '@expo/metro-runtime';
import '@/platform/engine';
import { API_URL } from '@/platform/apiUrl';
import { deviceBilling } from '@/platform/billing';
import { HouseBanner } from '@/platform/screens';
import { watchForUpdates } from '@/platform/updates';
import { start } from '@/start';

start({
  apiUrl: API_URL,
  billing: deviceBilling(),
  AdSlot: HouseBanner,
  updates: watchForUpdates(),
});
