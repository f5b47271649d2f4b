import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Runs Node in a process of its own, from the root, with TypeScript enabled. */
export default function runScript(args, env = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', ...args], {
    cwd: resolve(__dirname, '..'),
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
}
