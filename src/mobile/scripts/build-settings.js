/** The environment variables that Babel inlines into the bundle. */
exports.SETTING_NAMES = ['STANDFAST_API_URL', 'GOOGLE_MAPS_API_KEY'];
