import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';

import {findFreePorts, startProcess} from './processes';

const devServer = [
  'poetry',
  '-P',
  'server',
  'run',
  'python',
  '-m',
  'dev.server',
];
const vite = [
  'node_modules/.bin/vite',
  '--config',
  'dev/preview/vite.config.mts',
];

/** Names another database on the server of DATABASE_URL. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/**
 * Starts the API, a worker and a build of the preview, with a database, Redis
 * keys and ports that belong to this run. Returns the teardown function.
 */
export default async function startServers() {
  const runName = `doorpath_e2e_${process.env.E2E_RUN_ID}`;
  const logDirectory = path.resolve(
    `test-results/${process.env.E2E_RUN_ID}/logs`,
  );
  const temporaryDirectory = path.resolve('.local', runName);
  const outDir = ['--outDir', path.join(temporaryDirectory, 'preview')];
  const [apiPort, mailPort, previewPort] = await findFreePorts(3);
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const env = {
    ...process.env,
    // React reports its warnings only in development builds.
    NODE_ENV: 'development',
    DATABASE_URL: getDatabaseUrl(runName),
    REDIS_KEY_PREFIX: runName,
    MEDIA_DIRECTORY: path.join(temporaryDirectory, 'media'),
    // Vite allows one build and one preview per cache directory.
    PREVIEW_CACHE_DIRECTORY: path.join(temporaryDirectory, 'vite'),
    API_PORT: apiPort,
    MAIL_PORT: mailPort,
  };

  const processes: ReturnType<typeof startProcess>[] = [];
  function start(name: string, command: string[]) {
    const child = startProcess(
      command,
      env,
      path.join(logDirectory, `${name}.log`),
    );
    processes.push(child);
    return child;
  }

  async function startApi() {
    await start('prepare', [
      ...devServer,
      'prepare',
      '--no-seed',
    ]).waitForSuccess();
    start('worker', [...devServer, 'worker']);
    await start('api', [...devServer, 'api', '--no-reload']).waitForUrl(
      `http://127.0.0.1:${apiPort}/dev/mail`,
    );
  }

  async function startPreview() {
    await start('build', [...vite, 'build', ...outDir]).waitForSuccess();
    await start('preview', [
      ...vite,
      'preview',
      ...outDir,
      '--port',
      previewPort!,
      '--strictPort',
    ]).waitForUrl(previewUrl);
  }

  async function stopServers() {
    await Promise.all(processes.map(child => child.stop()));
    rmSync(temporaryDirectory, {recursive: true, force: true});
    await start('drop', [...devServer, 'drop']).waitForSuccess();
  }

  mkdirSync(logDirectory, {recursive: true});
  const results = await Promise.allSettled([startApi(), startPreview()]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    // The cause of the failure matters more than a failed clean-up.
    await Promise.allSettled([stopServers()]);
    throw failure.reason;
  }

  process.env.E2E_PREVIEW_URL = previewUrl;
  return stopServers;
}
