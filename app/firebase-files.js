const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const files = {
  android: resolve(__dirname, process.env.GOOGLE_SERVICES_JSON ?? 'google-services.json'),
  ios: resolve(__dirname, process.env.GOOGLE_SERVICES_PLIST ?? 'GoogleService-Info.plist'),
};

/** Undefined unless both service files exist, because a native build with Firebase fails without them. */
exports.firebaseFiles = Object.values(files).every(existsSync) ? files : undefined;
