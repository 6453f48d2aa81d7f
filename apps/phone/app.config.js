const ADVICE =
  "Set SERVER_URL, in the environment or in apps/phone/.env, to the server's address with no path: " +
  'https://service.example.com, or http://192.168.1.20:3000 for a dev server.';

function readServerUrl() {
  const typed = process.env.SERVER_URL ?? '';
  const url = URL.canParse(typed) && new URL(typed);
  if (!url || !/^https?:$/.test(url.protocol) || url.pathname !== '/') throw new Error(ADVICE);
  return url;
}

/** Adds one organisation's build settings to app.json. */
module.exports = ({ config }) => {
  const { origin: serverUrl, protocol, hostname } = readServerUrl();
  const isCleartext = protocol === 'http:';
  const appId = process.env.APP_ID || 'com.example.fieldservice';
  const mapsKey = process.env.GOOGLE_MAPS_KEY;
  const projectId = process.env.EAS_PROJECT_ID;

  const NSAppTransportSecurity = {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: isCleartext,
    ...(isCleartext && {
      NSExceptionDomains: { [hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    }),
  };

  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: appId, infoPlist: { NSAppTransportSecurity } },
    android: { ...config.android, package: appId },
    plugins: [
      ...config.plugins,
      ['expo-build-properties', { android: { usesCleartextTraffic: isCleartext } }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ],
    extra: { serverUrl, hasMapsKey: Boolean(mapsKey), ...(projectId && { eas: { projectId } }) },
  };
};
