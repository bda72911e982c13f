const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const { rem } = require("./src/styles/metrics.js");

const config = getDefaultConfig(__dirname);
config.watchFolders.push(join(__dirname, "../rules"));
// The browser's encrypted database is SQLite compiled to WebAssembly.
config.resolver.assetExts.push("wasm");
// On two cores Metro would use one.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = withNativeWind(config, {
  input: join(__dirname, "src/styles/global.css"),
  configPath: join(__dirname, "tailwind.config.cjs"),
  inlineRem: rem,
  disableTypeScriptGeneration: true,
});
