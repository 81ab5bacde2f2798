/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

/** Each team supplies these two files in the project root. Git ignores them. */
const FIREBASE_FILES = { android: 'google-services.json', ios: 'GoogleService-Info.plist' };

const missingFiles = Object.values(FIREBASE_FILES).filter(
  (fileName) => !existsSync(path.join(__dirname, '..', fileName)),
);

if (missingFiles.length === 1) {
  throw new Error(`Crashlytics needs both Firebase files; ${missingFiles[0]} is missing`);
}

module.exports = { FIREBASE_FILES, isFirebaseConfigured: missingFiles.length === 0 };
