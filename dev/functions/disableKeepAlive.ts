/**
 * With `--inspect-functions`, the emulator sends the target function's name over IPC and the
 * request over HTTP. On a reused socket the request can be read first, which runs the previous
 * function. A new connection is always read after the IPC message, so close each one.
 */
import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

subscribe('http.server.request.start', (message) => {
  const { response } = message as { response: ServerResponse };
  response.setHeader('connection', 'close');
});
