import {getFileName} from '../../src/domain/getFileName';
import type {Files} from '../../src/services/Files';
import {createEmitter} from './createEmitter';

export interface MemoryFile {
  name: string;
  bytes: Uint8Array;
}

interface SharedFile {
  name: string;
  textChunks: string[];
}

/** `failing` rejects every read and write. `stalled` delays them until the fault changes. */
export type FileFault = 'none' | 'failing' | 'stalled';

export interface FakeFiles extends Files {
  sharedFiles: SharedFile[];
  /** Sets what the next `pickFiles` call returns. */
  setPickedFiles(files: MemoryFile[]): void;
  /** Acts as "Open in Rhumb". Before the app watches, `file` is the one that launches it. */
  openFile(file: MemoryFile): void;
  /** The fault begins after `delayCallCount` more reads and writes. */
  setFault(fault: FileFault, delayCallCount?: number): void;
  listTemporaryPaths(): string[];
}

export function createFakeFiles(): FakeFiles {
  const inputFiles = new Map<string, Uint8Array>();
  const outputFiles = new Map<string, string[]>();
  const openedPaths = createEmitter<string>();
  const sharedFiles: SharedFile[] = [];
  const launchPaths: string[] = [];
  const stalledCalls: (() => void)[] = [];
  let pickedFiles: MemoryFile[] = [];
  let fault: FileFault = 'none';
  let remainingCallCount = 0;
  let pathCount = 0;

  function createPath(fileName: string): string {
    pathCount += 1;
    return `/temporary/${pathCount}/${fileName}`;
  }

  function copyFile({name, bytes}: MemoryFile): string {
    const path = createPath(name);
    inputFiles.set(path, bytes);
    return path;
  }

  function getContent<Content>(
    files: Map<string, Content>,
    path: string,
  ): Content {
    const content = files.get(path);
    if (!content) {
      throw new Error(`no such file: ${path}`);
    }
    return content;
  }

  async function applyFault(path: string): Promise<void> {
    if (remainingCallCount > 0) {
      remainingCallCount -= 1;
    } else if (fault === 'stalled') {
      await new Promise<void>(resolve => stalledCalls.push(resolve));
    } else if (fault === 'failing') {
      throw new Error(`input/output error: ${path}`);
    }
  }

  return {
    async pickFiles() {
      const paths = pickedFiles.map(copyFile);
      pickedFiles = [];
      return paths;
    },
    watchOpenedFiles(listener) {
      launchPaths.splice(0).forEach(path => listener(path));
      return openedPaths.subscribe(listener);
    },
    getSizeBytes: async path => getContent(inputFiles, path).length,
    async readBytes(path, offset, length) {
      await applyFault(path);
      return getContent(inputFiles, path).subarray(offset, offset + length);
    },
    async createFile(fileName) {
      const path = createPath(fileName);
      outputFiles.set(path, []);
      return path;
    },
    async appendText(path, text) {
      await applyFault(path);
      getContent(outputFiles, path).push(text);
    },
    async shareFile(path) {
      const textChunks = getContent(outputFiles, path);
      sharedFiles.push({name: getFileName(path), textChunks});
      return true;
    },
    async deleteFile(path) {
      inputFiles.delete(path);
      outputFiles.delete(path);
    },
    sharedFiles,
    setPickedFiles(files) {
      pickedFiles = files;
    },
    openFile(file) {
      if (openedPaths.hasListeners()) {
        openedPaths.emit(copyFile(file));
      } else {
        launchPaths.push(copyFile(file));
      }
    },
    setFault(nextFault, delayCallCount = 0) {
      fault = nextFault;
      remainingCallCount = delayCallCount;
      stalledCalls.splice(0).forEach(resumeCall => resumeCall());
    },
    listTemporaryPaths: () => [...inputFiles.keys(), ...outputFiles.keys()],
  };
}
