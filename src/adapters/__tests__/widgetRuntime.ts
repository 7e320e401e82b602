import { build, transform } from 'esbuild';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

const BUNDLE_DIRECTORY = path.resolve('node_modules/expo-widgets/bundle');

/** The substitutions of expo-widgets' metro.config.js. */
const STUBS_BY_MODULE = {
  expo: './expo-stub.ts',
  'expo-modules-core': './expo-modules-core-stub.ts',
  react: './react-stub.ts',
  'react/jsx-runtime': './jsx-runtime-stub.ts',
  'react-native': './react-native-stub.ts',
};
const EMPTY_MODULE_PATTERN = /^react-native(\/|-worklets$|-reanimated$)/;

const stubsPlugin = {
  name: 'stubs',
  setup({ onLoad, onResolve }) {
    onResolve({ filter: EMPTY_MODULE_PATTERN }, () => ({ path: 'empty', namespace: 'empty' }));
    onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {};' }));
    // The stubs omit exports that no layout calls, which esbuild accepts only from CommonJS.
    onLoad({ filter: /-stub\.ts$/ }, async (file) => {
      const { code } = await transform(readFileSync(file.path, 'utf8'), {
        loader: 'ts',
        format: 'cjs',
      });
      return { contents: code };
    });
  },
};

/** Uses esbuild, because the package's build script starts Metro and writes into node_modules. */
async function buildRuntimeBundle() {
  const { outputFiles } = await build({
    absWorkingDir: BUNDLE_DIRECTORY,
    entryPoints: ['index.ts'],
    alias: STUBS_BY_MODULE,
    plugins: [stubsPlugin],
    bundle: true,
    jsx: 'automatic',
    write: false,
  });
  return outputFiles[0].text;
}

/** Resolves to a function that evaluates a compiled layout as the widget extension does. */
export async function createLayoutRenderer() {
  const context = createContext({ __DEV__: false });
  runInContext(await buildRuntimeBundle(), context);

  return (layoutSource, props, environment) => {
    context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
    return context.__expoWidgetRender(JSON.parse(JSON.stringify(props)), environment);
  };
}

/** Returns `node` and its descendants in depth-first order. */
export function listNodes(node) {
  return [node, ...[node.props.children ?? []].flat().flatMap(listNodes)];
}

/** Returns the props of each view of `type` under `node`. */
export function listViewProps(node, type) {
  return listNodes(node)
    .filter((descendant) => descendant.type === type)
    .map(({ props }) => props);
}

export function findModifier({ modifiers }, type) {
  return modifiers.find(({ $type }) => $type === type);
}
