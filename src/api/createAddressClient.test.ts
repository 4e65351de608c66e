import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import {createAddressClient} from './createAddressClient';

const POSITION = {lat: 48.8582, lon: -2.2945};

let server: Server | undefined;

async function connectToServer(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createAddressClient(`http://127.0.0.1:${server.address().port}/api/`);
}

afterEach(() => {
  server?.close().closeAllConnections();
  server = undefined;
});

test('requests /address with lat and lon, and returns the text', async () => {
  const client = await connectToServer((request, response) =>
    response.end(JSON.stringify({text: `Städtle ${request.url}`})),
  );

  await expect(client.fetchAddress(POSITION)).resolves.toBe(
    'Städtle /api/address?lat=48.8582&lon=-2.2945',
  );
});

test.each([400, 404, 429, 503])('rejects status %d', async status => {
  const client = await connectToServer((_request, response) =>
    response.writeHead(status).end('{"text": "Vaduz"}'),
  );

  await expect(client.fetchAddress(POSITION)).rejects.toThrow(String(status));
});

test.each([
  '<html>Sign in</html>',
  'null',
  '{}',
  '{"text": 5}',
  '{"text": " "}',
])('rejects the malformed body %s', async body => {
  const client = await connectToServer((_request, response) =>
    response.end(body),
  );

  await expect(client.fetchAddress(POSITION)).rejects.toThrow(/Invalid/);
});

test('rejects when the server does not answer within 5 s', async () => {
  const client = await connectToServer(() => {});

  await expect(client.fetchAddress(POSITION)).rejects.toThrow(/timeout.*5000/);
});

test.each([undefined, ''])('rejects when baseUrl is %j', async baseUrl => {
  await expect(
    createAddressClient(baseUrl).fetchAddress(POSITION),
  ).rejects.toThrow(/baseUrl/);
});
