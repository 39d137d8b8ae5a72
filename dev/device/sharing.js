import { readBlob } from './files';

async function downloadFile(uri) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(uri));
  link.download = uri.split('/').at(-1);
  link.click();
}

async function addFile(uri) {
  await downloadFile(uri);
  return true;
}

/** In the browser, both sharing and saving to a directory become a download. */
export const sharing = {
  shareFile: downloadFile,
  pickDirectory: async () => ({ addFile }),
};
