import {existsSync} from 'node:fs';
import path from 'node:path';
import {listFiles, readTextFile} from './files';
import {APP_TARGET, WIDGET_TARGET} from './xcodeProject';

interface AssetManifest {
  images?: {filename?: string}[];
}

/** Checks that every image slot, including the app icon's, has a file. */
export function checkAssetCatalogs(rootDirectory: string): string[] {
  return [APP_TARGET, WIDGET_TARGET]
    .flatMap(targetName =>
      listFiles(path.join(rootDirectory, 'ios', targetName)),
    )
    .filter(file => path.basename(file) === 'Contents.json')
    .flatMap(manifestPath => {
      const directory = path.dirname(manifestPath);
      const {images = []}: AssetManifest = JSON.parse(
        readTextFile(manifestPath),
      );
      return images
        .filter(
          ({filename}) =>
            !filename || !existsSync(path.join(directory, filename)),
        )
        .map(
          ({filename = 'a file for each image'}) =>
            `${path.relative(rootDirectory, directory)} must contain ${filename}`,
        );
    });
}
