const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

const COMPILED_PACKAGE = /node_modules[\\/](?!@?react-native[\\/]).*\.js$/;
const NEEDS_BABEL = /@flow|codegenNative|jest\.mock|require\.context/;

/** Babel, except for packages' plain JavaScript: half of all files, which esbuild does far quicker. */
exports.createTransformer = options => {
  const babel = babelJest.createTransformer(options);
  const define = { 'process.env.EXPO_OS': JSON.stringify(options.caller.platform) };
  return {
    getCacheKey: babel.getCacheKey,
    process: (source, path, context) =>
      COMPILED_PACKAGE.test(path) && !NEEDS_BABEL.test(source)
        ? {
            code: transformSync(source, { loader: 'jsx', jsx: 'automatic', format: 'cjs', define })
              .code
          }
        : babel.process(source, path, context)
  };
};
