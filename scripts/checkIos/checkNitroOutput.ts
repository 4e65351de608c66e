import {rmSync} from 'node:fs';
import path from 'node:path';
import {listFiles, readTextFile} from './files';
import {runPackageBinary} from './runPackageBinary';

function readFileTree(directory: string): Record<string, string> {
  return Object.fromEntries(
    listFiles(directory).map(file => [
      path.relative(directory, file),
      readTextFile(file),
    ]),
  );
}

/** Checks that the committed code equals what nitrogen generates from the current specs. */
export function checkNitroOutput(rootDirectory: string): string[] {
  const moduleDirectory = path.join(rootDirectory, 'modules/rhumb-native');
  const outputDirectory = path.join(rootDirectory, 'output/nitrogen');
  rmSync(outputDirectory, {recursive: true, force: true});
  runPackageBinary('nitrogen', ['--out', outputDirectory], moduleDirectory);

  const expected = readFileTree(outputDirectory);
  const actual = readFileTree(path.join(moduleDirectory, 'nitrogen/generated'));
  return Object.keys({...expected, ...actual})
    .filter(file => expected[file] !== actual[file])
    .map(file => `${file} is stale: run npm run generate:nitro`);
}
