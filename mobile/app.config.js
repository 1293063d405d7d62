// Only the web build lives under a path. Expo would put a phone's assets there too, and `app` is also what it calls
// the iOS executable of an app whose name has no Latin letters.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
});
