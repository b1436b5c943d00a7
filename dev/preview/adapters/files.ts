import type {FileStorage} from '@/shared/adapters/types';

// Files live in the browser's Cache Storage, keyed by path.
const cacheName = 'files';
const objectUrlsByPath = new Map<string, string>();

function getCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

async function readFile(path: string): Promise<Blob | undefined> {
  const response = await caches.match(getCacheKey(path), {cacheName});
  return response?.blob();
}

async function writeFile(path: string, content: Blob): Promise<void> {
  const cache = await caches.open(cacheName);
  await cache.put(getCacheKey(path), new Response(content));
  objectUrlsByPath.delete(path);
}

/** Lists the file at `rootPath`, or every file below it. */
async function listPaths(rootPath: string): Promise<string[]> {
  const cache = await caches.open(cacheName);
  const requests = await cache.keys();
  return requests
    .map(request => decodeURIComponent(new URL(request.url).pathname.slice(1)))
    .filter(path => path === rootPath || path.startsWith(`${rootPath}/`));
}

export const files: FileStorage = {
  async download({url, headers, path}) {
    const response = await fetch(url, {headers});
    if (response.status === 200) {
      await writeFile(path, await response.blob());
    }
    return {
      status: response.status,
      contentType: response.headers.get('Content-Type'),
    };
  },

  async copy(sourceUri, path) {
    await writeFile(path, await readBlob(sourceUri));
  },

  async getUri(path) {
    const content = await readFile(path);
    if (!content) {
      return null;
    }
    const objectUrl =
      objectUrlsByPath.get(path) ?? URL.createObjectURL(content);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },

  async list(directory) {
    const paths = await listPaths(directory);
    return Promise.all(
      paths.map(async path => ({
        path,
        byteCount: (await readFile(path))?.size ?? 0,
      })),
    );
  },

  async remove(rootPath) {
    const cache = await caches.open(cacheName);
    for (const path of await listPaths(rootPath)) {
      await cache.delete(getCacheKey(path));
    }
  },

  async appendToFormData(formData, field, {uri, mimeType}) {
    const content = await readBlob(uri);
    formData.append(field, new File([content], 'upload', {type: mimeType}));
  },
};

export async function eraseFiles(): Promise<void> {
  await caches.delete(cacheName);
}
