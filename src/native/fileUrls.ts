const FILE_SCHEME = 'file://';

export function isFileUrl(url: string): boolean {
  return url.startsWith(FILE_SCHEME);
}

/** react-native-fs removes the scheme of a URL, but does not decode its percent escapes. */
export function convertUrlToPath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}

export function convertPathToUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}
