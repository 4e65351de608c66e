import {waitForNextTask} from '../simulator/waitForNextTask';
import {
  createFakeFiles,
  type FakeFiles,
  type MemoryFile,
} from './createFakeFiles';

function showFileInput(): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function loadFile(file: File): Promise<MemoryFile> {
  return {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
}

function downloadFile(name: string, textChunks: string[]): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob(textChunks, {type: 'application/gpx+xml'}),
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

/**
 * Picks with the browser's file input, and shares by downloading. As on the phone, a read or write
 * resolves in a later task, which lets the screen update during a transfer.
 */
export function createBrowserFiles(): FakeFiles {
  const files = createFakeFiles();
  return {
    ...files,
    async pickFiles() {
      const selectedFiles = await showFileInput();
      files.setPickedFiles(await Promise.all(selectedFiles.map(loadFile)));
      return files.pickFiles();
    },
    async readBytes(path, offset, length) {
      await waitForNextTask();
      return files.readBytes(path, offset, length);
    },
    async appendText(path, text) {
      await waitForNextTask();
      return files.appendText(path, text);
    },
    async shareFile(path) {
      await files.shareFile(path);
      for (const {name, textChunks} of files.sharedFiles.splice(0)) {
        downloadFile(name, textChunks);
      }
      return true;
    },
  };
}
