import axios from 'axios';

/** The server's clock after a reset: Tuesday 8 June 2027, 09:41 in Lisbon. */
export const TEST_START_TIME = new Date('2027-06-08T08:41:00Z');

/** The URL of this worker's server, under Jest and under Playwright. */
export function getServerUrl() {
  return process.env.TEST_SERVER_URLS.split(',')[Number(process.env.JEST_WORKER_ID ?? 1) - 1];
}

/** Its methods resolve with the response body, and reject on an error status. */
export function createApiClient(token?: string) {
  const client = axios.create({
    baseURL: getServerUrl(),
    headers: { Authorization: token && `Bearer ${token}` },
  });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return client;
}

export function runControlAction(action: string, body = {}) {
  return createApiClient().post(`/test/${action}`, body);
}

export async function readSignInCode(email: string) {
  const emails = await runControlAction('list-emails');
  return emails.findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
}
