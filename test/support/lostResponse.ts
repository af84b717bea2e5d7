import axios, { AxiosError } from 'axios';

/** The server handles the app's next request to a matching URL, but the response never arrives. */
export function dropNextResponse(urlPattern: RegExp) {
  const interceptorId = axios.interceptors.response.use((response) => {
    if (!urlPattern.test(response.config.url)) return response;
    axios.interceptors.response.eject(interceptorId);
    throw new AxiosError('Simulated failure', AxiosError.ERR_NETWORK);
  });
}
