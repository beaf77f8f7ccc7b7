const path = require('node:path');

const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|tests)\/|(^|\/)node_modules\/react-native-web\//;

/**
 * Returns the files that a release bundle must not contain, relative to `workspaceDirectory`.
 *
 * @param {string[]} sourcePaths The absolute paths in a source map's `sources`.
 * @param {string} workspaceDirectory
 * @returns {string[]}
 */
function findForbiddenSources(sourcePaths, workspaceDirectory) {
  return sourcePaths
    .map(sourcePath =>
      path.relative(workspaceDirectory, sourcePath).replaceAll(path.sep, '/'),
    )
    .filter(relativePath => FORBIDDEN_SOURCE_PATTERN.test(relativePath));
}

module.exports = { findForbiddenSources };
