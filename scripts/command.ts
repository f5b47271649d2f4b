import { resolve } from 'node:path';

/** npm runs a script from the project's root, wherever it was called. */
export function givenPath(argument: string): string {
  return resolve(process.env.INIT_CWD ?? '', argument);
}

/** Hands a command its arguments. If it cannot do its work, the exit code is 2. */
export function runCommand(command: (args: string[]) => Promise<void>): void {
  command(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 2;
  });
}
