const DIRECTORY_NAME = 'rhumb';

async function getDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(DIRECTORY_NAME, {create: true});
}

async function getFileHandle(name: string): Promise<FileSystemFileHandle> {
  return (await getDirectory()).getFileHandle(name, {create: true});
}

/** Reads from the origin-private file system. A file that was never written is empty. */
export async function readPrivateFile(name: string): Promise<File> {
  return (await getFileHandle(name)).getFile();
}

/** Replaces the file atomically. */
export async function writePrivateFile(
  name: string,
  content: Blob | string,
): Promise<void> {
  const stream = await (await getFileHandle(name)).createWritable();
  await stream.write(content);
  await stream.close();
}

export async function removePrivateFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(DIRECTORY_NAME, {recursive: true});
}
