import {createHash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {transformAsync} from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with {type: 'json'};
import type {Plugin} from 'vite';

const cacheDirectory = path.resolve(
  import.meta.dirname,
  '../../node_modules/.cache/preview-worklets',
);

async function compileWorklets(code: string, filename: string) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  return result!.code!;
}

/**
 * Runs Reanimated's Babel plugin, without which gestures and animations fail
 * silently. Results are cached on disk because Babel dominates the build time.
 */
export function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    transform: {
      filter: {
        id: {include: /\.[jt]sx?$/, exclude: /\/\.vite\//},
        code: /['"](worklet|react-native-(reanimated|gesture-handler))['"]/,
      },
      async handler(code, filename) {
        const cacheKey = createHash('sha256')
          .update([workletsPackage.version, filename, code].join('\0'))
          .digest('hex');
        const cachePath = path.join(cacheDirectory, cacheKey);
        if (!existsSync(cachePath)) {
          // The rename keeps concurrent builds from reading a partial file.
          const temporaryPath = `${cachePath}.${process.pid}`;
          await mkdir(cacheDirectory, {recursive: true});
          await writeFile(temporaryPath, await compileWorklets(code, filename));
          await rename(temporaryPath, cachePath);
        }
        return {code: await readFile(cachePath, 'utf8'), map: null};
      },
    },
  };
}

/** Replaces Metro's `require('./image.png')` with a data URI. */
export function inlineRequiredImages(): Plugin {
  return {
    name: 'inline-required-images',
    transform: {
      filter: {id: /\.[jt]sx?$/, code: /require\(['"]\.[^'"]+\.png['"]\)/},
      handler: (code, filename) => ({
        code: code.replace(
          /require\(['"](\.[^'"]+\.png)['"]\)/g,
          (_call, imagePath: string) => {
            const image = readFileSync(path.join(filename, '..', imagePath));
            return `'data:image/png;base64,${image.toString('base64')}'`;
          },
        ),
        map: null,
      }),
    },
  };
}
