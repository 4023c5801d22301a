const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// PHOTO_SOURCE names a module to bundle in place of Facebook.
if (process.env.PHOTO_SOURCE) {
    const facebook = path.join(__dirname, 'src/api/photoSource.js');
    const replacement = path.resolve(process.env.PHOTO_SOURCE);
    config.resolver.resolveRequest = (context, name, platform) => {
        const resolved = context.resolveRequest(context, name, platform);
        return resolved.filePath === facebook ? { ...resolved, filePath: replacement } : resolved;
    };
}

module.exports = config;
