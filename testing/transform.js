const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

/**
 * Babel in its profile for Hermes, which keeps classes, with one cache for all projects.
 * Jest keeps one for each, so a fresh clone would compile React Native three times.
 */

const babel = createTransformer({
  caller: { unstable_transformProfile: 'hermes-stable' },
});

const hashOf = (...parts) =>
  createHash('sha1').update(parts.join('\0')).digest('hex');

const TOOLS = hashOf(
  ...['./transform.js', '../babel.config.js', '../package-lock.json'].map(
    file => fs.readFileSync(require.resolve(file)),
  ),
);

const getCacheKey = (source, file) => hashOf(TOOLS, file, source);

module.exports = {
  getCacheKey,
  process(source, file, options) {
    const { cacheDirectory } = options.config;
    const kept = path.join(
      cacheDirectory,
      `babel-${getCacheKey(source, file)}`,
    );
    if (!fs.existsSync(kept)) {
      // Renamed into place, so that no other worker reads half of it.
      const draft = `${kept}-${process.pid}`;
      fs.writeFileSync(
        draft,
        JSON.stringify(babel.process(source, file, options)),
      );
      fs.renameSync(draft, kept);
    }
    return JSON.parse(fs.readFileSync(kept, 'utf8'));
  },
};
