import { addSeconds } from 'date-fns';
import type { PaypalConfig } from '../payment-config.js';
import { accessTokenSchema, errorSchema } from './paypal-schemas.js';

const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
const RETRYABLE_CLIENT_STATUSES = [408, 409, 429];

/** A success, or a refusal that PayPal would repeat. */
interface PaypalResponse {
  isSuccess: boolean;
  status: number;
  body: unknown;
  /** The code of a refusal, such as `INSTRUMENT_DECLINED`. Empty when there is none. */
  issue: string;
}

interface PaypalRequest {
  method: 'GET' | 'POST';
  path: string;
  headers?: Record<string, string>;
  /** JSON text. */
  body?: string;
}

/** Throws when the outcome is unknown or a retry can succeed. */
export type SendPaypalRequest = (request: PaypalRequest) => Promise<PaypalResponse>;

export function getSuccessBody({ isSuccess, status, issue, body }: PaypalResponse): unknown {
  if (!isSuccess) throw new Error(`PayPal refused the request (status ${status}, issue ${issue})`);
  return body;
}

async function fetchResponse(
  config: PaypalConfig,
  { path, ...request }: PaypalRequest,
): Promise<PaypalResponse> {
  const response = await fetch(new URL(path, config.PAYPAL_API_URL), {
    ...request,
    signal: AbortSignal.timeout(config.PAYPAL_TIMEOUT_MS),
  });
  const { status } = response;
  const text = await response.text();
  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    throw new Error(`PayPal responded to ${request.method} ${path} with status ${status}`);
  }
  const body: unknown = text === '' ? null : JSON.parse(text);
  const issue = errorSchema.safeParse(body).data?.details[0]?.issue ?? '';
  return { isSuccess: response.ok, status, body, issue };
}

async function fetchAccessToken(config: PaypalConfig): Promise<{ value: string; expiresAt: Date }> {
  const credentials = `${config.PAYPAL_CLIENT_ID}:${config.PAYPAL_CLIENT_SECRET}`;
  const response = await fetchResponse(config, {
    method: 'POST',
    path: '/v1/oauth2/token',
    headers: {
      Authorization: `Basic ${Buffer.from(credentials).toString('base64')}`,
      'Content-Type': 'application/x-www-form-urlencoded',
    },
    body: 'grant_type=client_credentials',
  });
  const token = accessTokenSchema.parse(getSuccessBody(response));
  const expiresAt = addSeconds(new Date(), token.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS);
  return { value: token.access_token, expiresAt };
}

export function createPaypalClient(config: PaypalConfig): SendPaypalRequest {
  let token = { value: '', expiresAt: new Date(0) };

  const sendWithToken: SendPaypalRequest = (request) =>
    fetchResponse(config, {
      ...request,
      headers: {
        Authorization: `Bearer ${token.value}`,
        'Content-Type': 'application/json',
        Prefer: 'return=representation',
        ...request.headers,
      },
    });

  return async (request) => {
    if (token.expiresAt > new Date()) {
      const response = await sendWithToken(request);
      // PayPal can revoke a token before it expires.
      if (response.status !== 401) return response;
    }
    token = await fetchAccessToken(config);
    return sendWithToken(request);
  };
}
