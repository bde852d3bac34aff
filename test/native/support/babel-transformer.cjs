const babelJest = require("babel-jest");

// The only value that Babel inlines by platform outside a production build.
const PLATFORM_VARIABLE = "EXPO_OS";

const sharedOutputs = new Map();

/** Wraps babel-jest so that the iOS and Android projects transform each common file once. */
function createTransformer(babelOptions) {
  const { getCacheKey, process: transformSource } = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey,
    process(source, filePath, options) {
      if (source.includes(PLATFORM_VARIABLE)) return transformSource(source, filePath, options);
      const key = `${filePath}\n${source}`;
      if (!sharedOutputs.has(key))
        sharedOutputs.set(key, transformSource(source, filePath, options));
      return sharedOutputs.get(key);
    },
  };
}

module.exports = { createTransformer };
