import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

describe('createCrashReporter', () => {
  beforeEach(() => Sentry.init.mockClear());

  it('does not start Sentry without a DSN', () => {
    createCrashReporter(undefined);

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('passes a reported error to Sentry', () => {
    const error = new Error('Render failed');

    createCrashReporter(DSN).reportError(error);

    expect(Sentry.captureException).toHaveBeenCalledWith(error);
  });

  it('removes the user, the request and the breadcrumbs from an event', () => {
    createCrashReporter(DSN);
    const [{ beforeSend }] = Sentry.init.mock.lastCall;

    const event = beforeSend({
      level: 'error',
      user: { id: '1' },
      request: { url: '/classes?lat=38.7' },
      breadcrumbs: [{}],
    });

    expect(event).toEqual({ level: 'error' });
  });
});
