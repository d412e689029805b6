const { transformSync } = require('esbuild');

/** Compiles tests that run on Node the way the server is built, which is far quicker than Babel. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'default',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'both',
      supported: { 'dynamic-import': false },
    }),
};
