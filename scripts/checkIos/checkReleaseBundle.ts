import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {readTextFile} from './files';
import {runPackageBinary} from './runPackageBinary';

const MAX_BYTECODE_SIZE_MB = 5;
const BYTES_PER_MB = 1_000_000;
const RELEASE_SOURCE_PATTERN =
  /^(index\.js$|__prelude__$|require-|(src|modules|assets|node_modules)\/)/;
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

/** Returns the absolute path of each bundled module. */
function buildBundle(rootDirectory: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runPackageBinary(
    'react-native',
    [
      'bundle',
      '--platform=ios',
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    rootDirectory,
  );
  return JSON.parse(readTextFile(sourceMapPath)).sources;
}

/** Returns the size of the bytecode in MB. */
function compileBytecode(rootDirectory: string, bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      rootDirectory,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_DIRECTORY,
      'hermesc',
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return statSync(bytecodePath).size / BYTES_PER_MB;
}

/** Bundles and compiles the app with the options of Xcode's Release build. */
export function checkReleaseBundle(rootDirectory: string): string[] {
  const bundlePath = path.join(rootDirectory, 'output/ios/main.jsbundle');
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  const errors = buildBundle(rootDirectory, bundlePath)
    .map(source => source.replace(`${rootDirectory}/`, ''))
    .filter(source => !RELEASE_SOURCE_PATTERN.test(source))
    .map(source => `the release bundle must not include ${source}`);

  const sizeMb = compileBytecode(rootDirectory, bundlePath);
  console.log(`     Hermes bytecode: ${sizeMb.toFixed(2)} MB`);
  if (sizeMb > MAX_BYTECODE_SIZE_MB) {
    errors.push(
      `bytecode size must be at most ${MAX_BYTECODE_SIZE_MB} MB, got ${sizeMb.toFixed(2)}`,
    );
  }
  return errors;
}
