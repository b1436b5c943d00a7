import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {openSync, readFileSync} from 'node:fs';
import {type AddressInfo, createServer} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

const startTimeoutMs = 180_000;

export async function findFreePorts(count: number): Promise<string[]> {
  const servers = Array.from({length: count}, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server =>
    String((server.address() as AddressInfo).port),
  );
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** Starts a process whose output goes to `logPath`. */
export function startProcess(
  [command, ...args]: string[],
  env: NodeJS.ProcessEnv,
  logPath: string,
) {
  const log = openSync(logPath, 'w');
  const child = spawn(command!, args, {env, stdio: ['ignore', log, log]});
  const exit = once(child, 'exit');
  const createError = (problem: string) =>
    new Error(
      `${command} ${args.join(' ')} ${problem}:\n${readFileSync(logPath, 'utf8').slice(-4000)}`,
    );

  return {
    async waitForSuccess() {
      await exit;
      if (child.exitCode !== 0) {
        throw createError('failed');
      }
    },

    async waitForUrl(url: string) {
      const deadline = Date.now() + startTimeoutMs;
      while (child.exitCode === null && Date.now() < deadline) {
        const response = await fetch(url).catch(() => null);
        if (response?.ok) {
          return;
        }
        await sleep(200);
      }
      throw createError(`did not serve ${url}`);
    },

    async stop() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
