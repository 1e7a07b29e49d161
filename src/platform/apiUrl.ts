import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;

export const API_URL = typeof configured === 'string' ? configured : undefined;
