const { version } = require('./package.json');

const APP_ID = process.env.APP_ID ?? 'app.blendline';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const GROUND = { dark: '#090a11', light: '#f3f6fb' };

const image = (name) => `./assets/${name}.png`;
const splash = (scheme) => ({ image: image(`splash-${scheme}`), backgroundColor: GROUND[scheme] });

module.exports = {
  name: 'Blendline',
  description: 'An offline notebook of the transitions that work, and the sets built from them.',
  slug: 'blendline',
  scheme: 'blendline',
  version,
  icon: image('icon'),
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: image('adaptive-icon'),
      monochromeImage: image('monochrome-icon'),
      backgroundColor: GROUND.dark,
    },
    // Libraries and the template ask for these. The system's file picker needs none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: image('favicon'), themeColor: GROUND.dark },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { ...splash('light'), dark: splash('dark'), imageWidth: 160 }],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    proProductId: process.env.APP_STORE_PRODUCT_ID ?? `${APP_ID}.pro`,
    termsUrl: process.env.TERMS_URL,
    privacyUrl: process.env.PRIVACY_URL,
  },
};
