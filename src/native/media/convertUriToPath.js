export const FILE_SCHEME = 'file://';

/** Returns the absolute path of `uri`, which is a percent-encoded file URI or already a path. */
export function convertUriToPath(uri) {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}
