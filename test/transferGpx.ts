import {listAllTrips} from '../src/database/gpxRepository';
import {importGpxFiles} from '../src/redux/thunks/gpxImportThunks';
import {launchTestApp, type TestApp} from './launchTestApp';

export function buildMemoryFile(text: string, name = 'ride.gpx') {
  return {name, bytes: new TextEncoder().encode(text)};
}

/** Imports each of `documents` as one picked file, and returns the report. */
export async function importGpx(
  {services, store}: TestApp,
  ...documents: string[]
) {
  services.files.setPickedFiles(documents.map(text => buildMemoryFile(text)));
  return store.dispatch(importGpxFiles(await services.files.pickFiles()));
}

/** Imports `document` into an empty app, and returns its trips. */
export async function importIntoEmptyApp(document: string) {
  const app = await launchTestApp();
  await importGpx(app, document);
  return listAllTrips(app.services.sql);
}

export function getLastSharedText({services}: TestApp) {
  return services.files.sharedFiles.at(-1)?.textChunks.join('') ?? '';
}
