// Serves the files that dev/device/files.js keeps in IndexedDB.

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

let databasePromise;

async function createFileResponse(uri) {
  databasePromise ??= waitForResult(indexedDB.open('jigshelf-files'));
  const database = await databasePromise;
  const blob = await waitForResult(database.transaction('files').objectStore('files').get(uri));
  // A missing file has an empty body. It fails to decode, as on a phone, without a logged 404.
  return new Response(blob, { headers: blob ? {} : { 'Cache-Control': 'no-store' } });
}

self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { url } = event.request;
  if (url.startsWith(`${self.location.origin}/device-files/`)) {
    event.respondWith(createFileResponse(url));
  }
});
