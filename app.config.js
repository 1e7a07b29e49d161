const { version } = require('./package.json');

const APP_ID = process.env.APP_ID ?? 'app.blendline';

module.exports = {
  name: 'Blendline',
  slug: 'blendline',
  scheme: 'blendline',
  version,
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single' },
  plugins: ['expo-router', 'expo-sqlite', ['expo-secure-store', { faceIDPermission: false }]],
  extra: {
    apiUrl: process.env.API_URL,
    proProductId: process.env.APP_STORE_PRODUCT_ID ?? `${APP_ID}.pro`,
    termsUrl: process.env.TERMS_URL,
    privacyUrl: process.env.PRIVACY_URL,
  },
};
