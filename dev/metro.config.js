const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs SQLite as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");
// Metro ignores edits outside its watch list.
config.watchFolders.push(...["../client", "../assets"].map((name) => path.join(__dirname, name)));

module.exports = config;
