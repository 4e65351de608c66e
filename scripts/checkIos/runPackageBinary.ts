import {execFileSync} from 'node:child_process';
import path from 'node:path';

/** Returns the standard output of a program in node_modules/.bin, and throws when it fails. */
export function runPackageBinary(
  name: string,
  args: string[],
  workingDirectory: string,
): string {
  const binaryPath = path.resolve(__dirname, '../../node_modules/.bin', name);
  return execFileSync(binaryPath, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
  });
}
