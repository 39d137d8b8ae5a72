/** Returns a `startDownload` (see device/download.js) that uses fetch and writes through `files`. */
export function createFetchDownloader(files) {
  return function startDownload(url, destinationUri, onProgress) {
    const controller = new AbortController();

    async function readResponse() {
      const response = await fetch(url, {
        signal: controller.signal,
        referrerPolicy: 'no-referrer',
      });
      const totalBytes = Number(response.headers.get('content-length') ?? -1);
      let receivedBytes = 0;
      const progressCounter = new TransformStream({
        transform(chunk, stream) {
          receivedBytes += chunk.length;
          onProgress(receivedBytes, totalBytes);
          stream.enqueue(chunk);
        },
      });
      const body = await new Response(response.body?.pipeThrough(progressCounter)).arrayBuffer();
      await files.writeBytes(destinationUri, new Uint8Array(body));
      return { status: response.status, contentType: response.headers.get('content-type') };
    }

    return { response: readResponse(), cancel: async () => controller.abort() };
  };
}
