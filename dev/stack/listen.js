import { once } from 'node:events';

/** Serves an Express app, and gives the function that stops it. */
export async function listen(app, port, host) {
  const server = app.listen(port, host);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(`Port ${port} cannot be used (${cause.code}). Set PORT_SHIFT=40 to move every port.`, {
      cause,
    });
  }
  return () => server.close().closeAllConnections();
}
