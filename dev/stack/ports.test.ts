import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortsAreFree, waitForPorts } from './ports';
import { LOOPBACK_HOST } from './settings';

let server;
let port;

beforeEach(async () => {
  server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  port = { number: server.address().port, variableName: 'API_PORT' };
});

afterEach(() => void server.close());

it('names a port that is in use and the variable that changes it', async () => {
  await expect(assertPortsAreFree([port])).rejects.toThrow(
    `Port ${port.number} is in use. Stop that process, or set API_PORT to a free port.`,
  );
});

it('accepts a free port', async () => {
  server.close();

  await expect(assertPortsAreFree([port])).resolves.toBeUndefined();
});

it('stops waiting for a closed port when the signal aborts', async () => {
  server.close();

  expect(await waitForPorts([port], AbortSignal.timeout(5))).toBe(false);
});
