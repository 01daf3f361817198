const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The web map's worker is loaded by its URL, so it cannot be part of a bundle.
const WORKER = 'maplibre-gl-worker.mjs';
const maplibre = path.dirname(require.resolve('maplibre-gl/package.json'));
cpSync(path.join(maplibre, 'dist', WORKER), path.join(__dirname, 'public', WORKER));

module.exports = getDefaultConfig(__dirname);
