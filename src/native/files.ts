import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  type DownloadResultT,
  copyFile,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';

import type {FileStorage, StoredFile} from '@/shared/adapters/types';

function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/storage/${path}`;
}

async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Runs `write` with the path of a file that is removed afterwards. */
async function withTemporaryFile<Result>(
  write: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = `${CachesDirectoryPath}/${createUuid()}.part`;
  try {
    return await write(temporaryPath);
  } finally {
    await removeIfExists(temporaryPath);
  }
}

async function moveToStorage(sourcePath: string, path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  // iOS refuses to move a file over an existing one.
  await removeIfExists(absolutePath);
  await moveFile(sourcePath, absolutePath);
}

function downloadToFile(
  fromUrl: string,
  headers: Record<string, string>,
  toFile: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl,
      headers,
      toFile,
      cacheable: false,
      // iOS leaves the promise pending when an interrupted download can resume.
      resumable: () =>
        reject(new Error(`The download of ${fromUrl} was interrupted.`)),
    }).promise.then(resolve, reject);
  });
}

function getContentType({headers = {}}: DownloadResultT): string | null {
  const header = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  );
  return header ? header[1] : null;
}

async function listFiles(directory: string): Promise<StoredFile[]> {
  if (!(await exists(getAbsolutePath(directory)))) {
    return [];
  }
  const entries = await readDir(getAbsolutePath(directory));
  const filesByEntry = await Promise.all(
    entries.map(entry => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory()
        ? listFiles(path)
        : [{path, byteCount: entry.size}];
    }),
  );
  return filesByEntry.flat();
}

export const files: FileStorage = {
  download: ({url, headers, path}) =>
    withTemporaryFile(async temporaryPath => {
      const result = await downloadToFile(url, headers, temporaryPath);
      if (result.statusCode === 200) {
        await moveToStorage(temporaryPath, path);
      }
      return {status: result.statusCode, contentType: getContentType(result)};
    }),

  copy: (sourceUri, path) =>
    withTemporaryFile(async temporaryPath => {
      await copyFile(sourceUri, temporaryPath);
      await moveToStorage(temporaryPath, path);
    }),

  async getUri(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? `file://${absolutePath}` : null;
  },

  list: listFiles,

  remove: path => removeIfExists(getAbsolutePath(path)),

  async appendToFormData(formData, field, {uri, mimeType}) {
    // React Native streams a part that has a `uri` from that file.
    formData.append(field, {
      uri,
      type: mimeType,
      name: uri.slice(uri.lastIndexOf('/') + 1),
    });
  },
};
