const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// A release build refuses plain HTTP.
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be the https:// URL of the API, but is ${apiUrl}`);
}

const config = getDefaultConfig(__dirname);
// Metro caches inlined environment variables without including them in its cache key.
config.cacheVersion = apiUrl;

module.exports = config;
