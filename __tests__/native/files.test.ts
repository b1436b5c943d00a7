import fs from 'node:fs';

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
} from '@dr.pogodin/react-native-fs';

import {files} from '@/native/files';

// Backed by real directories. As on iOS, a move never replaces a file.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const nodeFs = require('node:fs');
  const root = `${require('node:os').tmpdir()}/doorpath-files-${process.pid}`;
  return {
    CachesDirectoryPath: `${root}-caches`,
    DocumentDirectoryPath: `${root}-documents`,
    downloadFile: jest.fn(),
    exists: async path => nodeFs.existsSync(path),
    mkdir: async path => nodeFs.mkdirSync(path, {recursive: true}),
    unlink: async path => nodeFs.rmSync(path, {recursive: true}),
    copyFile: async (from, into) =>
      nodeFs.copyFileSync(from.replace('file://', ''), into),
    moveFile: async (from, into) => {
      nodeFs.linkSync(from, into);
      nodeFs.rmSync(from);
    },
    readDir: async path =>
      nodeFs.readdirSync(path, {withFileTypes: true}).map(entry => ({
        name: entry.name,
        size: nodeFs.statSync(`${path}/${entry.name}`).size,
        isDirectory: () => entry.isDirectory(),
      })),
  };
});

const REQUEST = {
  url: 'https://api.example.com/photos/1',
  headers: {Authorization: 'Bearer token'},
  path: 'photos/1.jpg',
};

function mockDownload(respond) {
  downloadFile.mockImplementation(options => ({
    jobId: 1,
    promise: respond(options),
  }));
}

function mockSuccessfulDownload(content) {
  mockDownload(async ({toFile}) => {
    fs.writeFileSync(toFile, content);
    return {statusCode: 200, headers: {'content-type': 'image/jpeg'}};
  });
}

async function readStoredFile(path) {
  return fs.readFileSync(new URL(await files.getUri(path)).pathname, 'utf8');
}

beforeEach(() => {
  fs.mkdirSync(CachesDirectoryPath);
  fs.mkdirSync(DocumentDirectoryPath);
});

afterEach(() => {
  fs.rmSync(CachesDirectoryPath, {recursive: true});
  fs.rmSync(DocumentDirectoryPath, {recursive: true});
});

test('downloads a file with the given headers', async () => {
  mockSuccessfulDownload('photo');

  const response = await files.download(REQUEST);

  expect(response).toEqual({status: 200, contentType: 'image/jpeg'});
  expect(await readStoredFile(REQUEST.path)).toBe('photo');
  expect(downloadFile.mock.lastCall[0].headers).toEqual(REQUEST.headers);
});

test('replaces an earlier download', async () => {
  mockSuccessfulDownload('old');
  await files.download(REQUEST);
  mockSuccessfulDownload('new');

  await files.download(REQUEST);

  expect(await readStoredFile(REQUEST.path)).toBe('new');
});

test('resolves with an error status and creates no file', async () => {
  mockDownload(async () => ({statusCode: 403}));

  expect(await files.download(REQUEST)).toEqual({
    status: 403,
    contentType: null,
  });
  expect(await files.getUri(REQUEST.path)).toBeNull();
});

test('leaves no partial file after a failed download', async () => {
  mockDownload(async ({toFile}) => {
    fs.writeFileSync(toFile, 'pho');
    throw new Error('unexpected end of stream');
  });

  await expect(files.download(REQUEST)).rejects.toThrow('end of stream');
  expect(await files.getUri(REQUEST.path)).toBeNull();
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});

test('rejects a download that iOS keeps pending as resumable', async () => {
  mockDownload(({resumable}) => new Promise(() => resumable({jobId: 1})));

  await expect(files.download(REQUEST)).rejects.toThrow('interrupted');
});

test('copies a file into a new directory', async () => {
  fs.writeFileSync(`${CachesDirectoryPath}/source.jpg`, 'photo');

  await files.copy(`file://${CachesDirectoryPath}/source.jpg`, 'a/b/1.jpg');

  expect(await readStoredFile('a/b/1.jpg')).toBe('photo');
});

test('lists a directory recursively', async () => {
  mockSuccessfulDownload('photo');
  await files.download({...REQUEST, path: 'a/1.jpg'});
  await files.download({...REQUEST, path: 'a/b/2.jpg'});

  expect(await files.list('a')).toEqual([
    {path: 'a/1.jpg', byteCount: 5},
    {path: 'a/b/2.jpg', byteCount: 5},
  ]);
});

test('removes a directory tree', async () => {
  mockSuccessfulDownload('photo');
  await files.download({...REQUEST, path: 'a/b/2.jpg'});

  await files.remove('a');

  expect(await files.list('a')).toEqual([]);
});

test('accepts the removal of a missing path', async () => {
  await expect(files.remove('missing')).resolves.toBeUndefined();
});

test('appends a file as a part with a URI, type and name', async () => {
  const formData = {append: jest.fn()};

  await files.appendToFormData(formData, 'file', {
    uri: 'file:///photos/1.jpg',
    mimeType: 'image/jpeg',
  });

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///photos/1.jpg',
    type: 'image/jpeg',
    name: '1.jpg',
  });
});
