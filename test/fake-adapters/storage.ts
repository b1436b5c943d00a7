import type {
  FileStorage,
  KeyValueStorage,
  SecureStorage,
} from '@/shared/adapters/types';

import type {FakeApi} from '../fake-api/FakeApi';

const FILE_BYTE_COUNT = 100_000;

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  get = (key: string) => this.values.get(key);
  remove = (key: string) => {
    this.values.delete(key);
  };
  getKeys = () => [...this.values.keys()];
  set = (key: string, value: string) => {
    if (this.isFull) {
      throw new Error(`No space left to write ${key}`);
    }
    this.values.set(key, value);
  };
}

export class FakeSecureStorage implements SecureStorage {
  readonly values = new Map<string, string>();

  get = async (key: string) => this.values.get(key) ?? null;
  set = async (key: string, value: string) => {
    this.values.set(key, value);
  };
  remove = async (key: string) => {
    this.values.delete(key);
  };
}

export class FakeFiles implements FileStorage {
  /** The URL or URI that each path was created from. */
  readonly sources = new Map<string, string>();
  private readonly api: FakeApi;

  constructor(api: FakeApi) {
    this.api = api;
  }

  download: FileStorage['download'] = async ({url, headers, path}) => {
    const {pathname, searchParams} = new URL(url);
    const {status, data} = await this.api.send(
      {
        method: 'get',
        url: pathname,
        query: Object.fromEntries(searchParams),
        body: undefined,
      },
      headers,
    );
    if (status >= 400) {
      return {status, contentType: 'application/json'};
    }
    this.sources.set(path, url);
    return {
      status: 200,
      contentType: typeof data === 'string' ? 'text/html' : 'image/jpeg',
    };
  };

  copy = async (sourceUri: string, path: string) => {
    this.sources.set(path, sourceUri);
  };

  getUri = async (path: string) =>
    this.sources.has(path) ? `file:///${path}` : null;

  list = async (directory: string) =>
    [...this.sources.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => ({path, byteCount: FILE_BYTE_COUNT}));

  remove = async (path: string) => {
    for (const storedPath of this.sources.keys()) {
      if (storedPath === path || storedPath.startsWith(`${path}/`)) {
        this.sources.delete(storedPath);
      }
    }
  };

  appendToFormData: FileStorage['appendToFormData'] = async (
    formData,
    field,
    {uri},
  ) => formData.append(field, uri);
}
