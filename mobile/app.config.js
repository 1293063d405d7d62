const { withEntitlementsPlist } = require('expo/config-plugins');

// Expo gives the push entitlement to any app that has expo-notifications. Local notifications need none.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });

// Only the web build lives under a path. Expo would put a phone's assets there too, and `app` is also what it calls
// the iOS executable of an app whose name has no Latin letters.
module.exports = ({ config }) =>
  withoutPush({
    ...config,
    experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
  });
