import { pino, type Logger } from 'pino';

/** Other error properties can hold personal data: PostgreSQL's `detail` quotes row values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { name: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
