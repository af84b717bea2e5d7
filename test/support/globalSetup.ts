import { startServerProcess } from './serverProcess';

/** A server has one clock, so each Jest worker needs its own. */
export default async function startServers({ maxWorkers }) {
  globalThis.testServers = await Promise.all(
    Array.from({ length: maxWorkers }, startServerProcess),
  );
  process.env.TEST_SERVER_URLS = globalThis.testServers.map((server) => server.url).join();
}
