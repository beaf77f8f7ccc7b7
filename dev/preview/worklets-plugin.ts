import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

/**
 * Applies the Babel plugin that Metro applies for a phone. Without it, Reanimated
 * cannot tell which shared values a worklet reads: a bottom sheet's backdrop lets
 * taps through, and the photo gallery throws.
 */
export function createWorkletsPlugin(): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/node_modules\/\.vite/ },
        code: /from ['"]react-native-(reanimated|worklets)['"]|['"]worklet['"];/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
