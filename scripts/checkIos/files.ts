import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export function readTextFile(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the path of every file below `directory`, prefixed with `directory`. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile() && entry.name !== '.DS_Store')
    .map(entry => path.join(entry.parentPath, entry.name));
}
