const { existsSync } = require('node:fs');
const { join } = require('node:path');

const googleFiles = { android: './google-services.json', ios: './GoogleService-Info.plist' };

// Without its files Firebase fails the native build, so it is configured and linked only with them.
const hasGoogleFiles = Object.values(googleFiles).every((file) =>
  existsSync(join(__dirname, file)),
);

module.exports = { googleFiles, hasGoogleFiles };
