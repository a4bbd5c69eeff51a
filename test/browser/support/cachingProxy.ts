import {once} from 'node:events';
import {createServer} from 'node:http';

async function fetchResource(url) {
  const response = await fetch(url);
  return {
    status: response.status,
    contentType: response.headers.get('content-type') ?? 'application/octet-stream',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/** Requests each path from `upstreamUrl` once. Metro takes about a second to serialise a bundle. */
export async function startCachingProxy(upstreamUrl) {
  const resources = new Map();
  const server = createServer(({url: path}, response) => {
    if (!resources.has(path)) {
      resources.set(path, fetchResource(upstreamUrl + path));
    }
    resources.get(path).then(
      ({status, contentType, body}) =>
        response.writeHead(status, {'content-type': contentType}).end(body),
      error => response.writeHead(502).end(error.message),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close()};
}
