function getTemporaryRoot(files) {
  return `${files.cacheDirectory}jigshelf/`;
}

/** Creates an empty, uniquely named directory in the cache and returns its URI. */
export async function createTemporaryDirectory({ files, createId }) {
  const uri = `${getTemporaryRoot(files)}${createId()}/`;
  await files.createDirectory(uri);
  return uri;
}

/** Never rejects: whatever a failed deletion leaves is removed at the next start. */
export function deleteTemporaryDirectory(files, uri) {
  return files.deleteDirectory(uri).catch(() => {});
}

export function clearTemporaryFiles(files) {
  return deleteTemporaryDirectory(files, getTemporaryRoot(files));
}
