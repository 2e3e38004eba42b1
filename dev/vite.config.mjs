import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {transform as svgToJsx} from '@svgr/core';
import {defineConfig, transformWithOxc} from 'vite';
import aliases from '../aliases.js';
import babelConfig from '../babel.config.js';

// Libraries ship their own browser builds beside their native ones.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.js',
  '.mjs',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = {'.js': 'jsx'};
const address = {
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? 8090),
  strictPort: true,
};

const compileJsx = (code, id, map) =>
  transformWithOxc(code, id, {lang: 'jsx'}, map);

/** Does for the app's source what Metro does: folder aliases, JSX and SVG files. */
const appSource = {
  name: 'app-source',
  enforce: 'pre',
  async load(id) {
    if (!id.endsWith('.svg')) {
      return null;
    }
    const options = {native: true, plugins: ['@svgr/plugin-jsx']};
    return compileJsx(await svgToJsx(await readFile(id, 'utf8'), options), id);
  },
  async transform(source, id) {
    if (
      !id.endsWith('.js') ||
      id.includes('node_modules') ||
      id.startsWith('\0')
    ) {
      return null;
    }
    const {code, map} = await transformAsync(source, {
      filename: id,
      configFile: false,
      plugins: babelConfig.plugins,
      parserOpts: {plugins: ['jsx']},
      sourceMaps: true,
    });
    return compileJsx(code, id, map);
  },
};

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [appSource],
    define,
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    optimizeDeps: {
      // The scan can't follow the aliases, so it is shown every source file.
      entries: [
        'index.html',
        '../src/**/*.js',
        '!**/*.test.js',
        '!../src/**/*.test.js',
        '!../src/services/**',
      ],
      // Only compiled JSX and SVG import these, so the scan would miss them.
      include: ['react/jsx-runtime', 'react-native-svg'],
      exclude: Object.keys(aliases),
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes,
        transform: {define},
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 2000,
      // "use client" is for server rendering, and means nothing here.
      rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
    },
    server: address,
    preview: address,
  };
});
