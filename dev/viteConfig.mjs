import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { transformWithOxc } from 'vite';

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const WORKLET_PACKAGES =
  /node_modules\/react-native-(sortables|reanimated|gesture-handler|worklets)\/.*\.js$/;
// Babel is slow, so it only sees files that can contain a worklet.
const WORKLET_SOURCE =
  /['"]worklet['"]|useAnimated|useDerivedValue|from ['"]react-native-(reanimated|gesture-handler)/;

const isProjectFile = id => id.endsWith('.js') && !/node_modules|\0/.test(id);

const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform(code, id) {
    return isProjectFile(id)
      ? transformWithOxc(code, id, { lang: 'jsx' })
      : null;
  },
};

const workletsPlugin = {
  name: 'worklets',
  async transform(code, id) {
    const isCandidate = isProjectFile(id) || WORKLET_PACKAGES.test(id);
    if (!isCandidate || !WORKLET_SOURCE.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code: result.code, map: result.map };
  },
};

export function createViteConfig({ mockOrigins, isDevelopment }) {
  const moduleTypes = { '.js': 'jsx' };
  const globals = { __DEV__: String(isDevelopment), global: 'globalThis' };

  return {
    configFile: false,
    root: fileURLToPath(new URL('./preview', import.meta.url)),
    plugins: [jsxPlugin, workletsPlugin],
    define: {
      ...globals,
      'import.meta.env.MOCK_ORIGINS': JSON.stringify(mockOrigins),
    },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // The dependency scan runs before jsxPlugin adds these imports.
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      rolldownOptions: {
        moduleTypes,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define: globals },
      },
    },
    build: { rolldownOptions: { moduleTypes } },
  };
}
