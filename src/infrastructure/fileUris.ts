const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

/** Decodes a `file://` URI once. A `content://` URI or a plain path is returned unchanged. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}
