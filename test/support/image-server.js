import { once } from 'node:events';
import http from 'node:http';

const ELEVEN_MEGABYTES = Buffer.alloc(11 * 1024 * 1024);

function sendBody(response, contentType, body, status = 200) {
  response
    .writeHead(status, { 'Content-Type': contentType, 'Content-Length': body.length })
    .end(body);
}

function sendFirstHalf(response, body) {
  response.writeHead(200, { 'Content-Type': 'image/jpeg', 'Content-Length': body.length });
  return new Promise((resolve) => response.write(body.subarray(0, body.length / 2), resolve));
}

/**
 * Starts a loopback HTTP server that serves `imageBytes` at /image and misbehaves at its other paths.
 * /held answers only after `releaseHeldRequests()`. While `isAvailable` is false, /image is a 503.
 */
export async function startImageServer(imageBytes) {
  const heldResponses = [];
  const sendImage = (response) => sendBody(response, 'image/jpeg', imageBytes);
  const handlers = {
    '/image': (response) =>
      imageServer.isAvailable ? sendImage(response) : response.writeHead(503).end(),
    '/held': (response) => heldResponses.push(response),
    '/redirect': (response) => response.writeHead(302, { Location: '/image' }).end(),
    '/missing': (response) => sendBody(response, 'image/jpeg', imageBytes, 404),
    '/html': (response) => sendBody(response, 'text/html', Buffer.from('<p>A shop page</p>')),
    '/garbage': (response) => sendBody(response, 'image/jpeg', Buffer.from('not an image')),
    '/truncated': (response) => sendFirstHalf(response, imageBytes).then(() => response.destroy()),
    '/stalled': (response) => sendFirstHalf(response, imageBytes),
    '/large': (response) => sendBody(response, 'image/jpeg', ELEVEN_MEGABYTES),
    // Never ends, so only a client that counts the bytes as they arrive can refuse it for its size.
    '/large-chunked': (response) =>
      response.writeHead(200, { 'Content-Type': 'image/jpeg' }).write(ELEVEN_MEGABYTES),
  };

  const server = http.createServer((request, response) => {
    imageServer.requestCount += 1;
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Cache-Control', 'no-store');
    handlers[request.url.split('?')[0]](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const imageServer = {
    origin: `http://127.0.0.1:${server.address().port}`,
    isAvailable: true,
    requestCount: 0,
    async waitForRequests(count) {
      while (imageServer.requestCount < count) await once(server, 'request');
    },
    releaseHeldRequests: () => heldResponses.splice(0).forEach(sendImage),
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
  return imageServer;
}
