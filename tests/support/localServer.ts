import { once } from 'node:events';
import { createServer } from 'node:http';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Serves HTTP on the loopback interface until the test ends, and records the requests. */
export async function startLocalServer(handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

/** Returns a request handler. A `body` that is not a string is sent as JSON. */
export function respondWith(status, body) {
  return (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}
