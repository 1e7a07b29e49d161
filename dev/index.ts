import '@expo/metro-runtime';
import '@/platform/engine';
import { API_URL } from '@/platform/apiUrl';
import { start } from '@/start';
import { DeveloperSection } from './developer/DeveloperSection';
import { PlaceholderAd } from './PlaceholderAd';
import { createDevStore } from './store/devStore';

start({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? API_URL,
  billing: createDevStore(),
  AdSlot: PlaceholderAd,
  SettingsExtra: DeveloperSection,
});
