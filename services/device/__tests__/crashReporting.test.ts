import * as Sentry from '@sentry/react-native';
import { sql } from 'drizzle-orm';

import { ApiError } from '@/services/api/ApiError';
import { openDatabase } from '@/services/database/database';
import { openNodeConnection } from '@/testing/sqlite';

import { reportError, startCrashReporting } from '../crashReporting';

const DSN = 'https://key@sentry.invalid/1';
const PERSONAL_VALUES = [
  ['a name', 'Ann Reed'],
  ['a phone number', '07700 900123'],
  ['an e-mail address', 'ann@example.com'],
  ['an address', '14 Alder Crescent'],
  ['search text', 'st johns'],
  ['a token', 'eyJhbGciOiJIUzI1NiJ9'],
];

const mockSentEvents: Sentry.Event[] = [];

// The real SDK builds each event. Only its transport and its calls to Metro are replaced.
jest.mock('@sentry/react-native', () => {
  /** The import and each `init` start intervals, which would keep the Jest worker from exiting. */
  function runWithoutTimers(operation) {
    jest.useFakeTimers();
    const result = operation();
    jest.useRealTimers();
    return result;
  }

  const sdk = runWithoutTimers(() => jest.requireActual('@sentry/react-native'));
  const initWithoutNetwork = (options) =>
    sdk.init({
      ...options,
      enableNative: false,
      patchGlobalPromise: false,
      integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
      transport: () => ({
        flush: async () => true,
        async send([, items]) {
          mockSentEvents.push(...items.map(([, payload]) => payload as Sentry.Event));
          return {};
        },
      }),
    });
  return {
    ...sdk,
    init: jest.fn((options) => runWithoutTimers(() => initWithoutNetwork(options))),
  };
});

async function captureSentEvent(error: unknown) {
  reportError(error);
  await Sentry.flush();
  expect(mockSentEvents).toHaveLength(1);
  return mockSentEvents[0];
}

async function createQueryError(parameter: string) {
  const { reader } = await openDatabase(openNodeConnection());
  return reader
    .select({ id: sql`id` })
    .from(sql`missing_table`)
    .where(sql`name = ${parameter}`)
    .catch((error: unknown) => error);
}

afterEach(() => {
  mockSentEvents.length = 0;
  Sentry.getIsolationScope().clear();
  jest.mocked(Sentry.init).mockClear();
});

describe('startCrashReporting', () => {
  it.each([undefined, ''])('does not start Sentry when dsn is %p', (dsn) => {
    startCrashReporting(dsn);

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('turns off the native breadcrumbs and reports, which bypass beforeSend', () => {
    startCrashReporting(DSN);

    expect(Sentry.init).toHaveBeenCalledWith(
      expect.objectContaining({ maxBreadcrumbs: 0, enableNativeCrashHandling: false }),
    );
  });
});

describe('reportError', () => {
  beforeEach(() => startCrashReporting(DSN));

  it.each(PERSONAL_VALUES)('does not send %s from an error or its context', async (_, value) => {
    Sentry.setUser({ username: value });
    Sentry.setTag('query', value);
    Sentry.setExtra('form', { value });
    Sentry.setContext('device', { name: value });
    Sentry.addBreadcrumb({ category: 'xhr', data: { url: value } });

    const event = await captureSentEvent(new Error(value, { cause: new Error(value) }));

    expect(JSON.stringify(event)).not.toContain(value);
  });

  it('does not send the parameters of a failed query', async () => {
    const error = await createQueryError('Ann Reed');

    const event = await captureSentEvent(error);

    expect(String(error)).toContain('Ann Reed');
    expect(JSON.stringify(event)).not.toContain('Reed');
  });

  it('does not send a line of a parameter that parses as a stack frame', async () => {
    const error = await createQueryError('Meet\n at Alder Crescent (Reed:10:30)');

    const event = await captureSentEvent(error);

    expect(JSON.stringify(event)).not.toMatch(/Alder|Reed/);
  });

  it('does not send the fields of a thrown object', async () => {
    const event = await captureSentEvent({ first_name: 'Ann', last_name: 'Reed' });

    expect(JSON.stringify(event)).not.toContain('Reed');
  });

  it('does not send the breadcrumbs that an integration copies from the native SDK', async () => {
    Sentry.getClient()!.addEventProcessor((event) => ({
      ...event,
      breadcrumbs: [{ category: 'touch', message: 'Call Ann Reed' }],
    }));

    const event = await captureSentEvent(new Error('failed'));

    expect(event.breadcrumbs).toBeUndefined();
  });

  it('sends the type and the stack of an error', async () => {
    const createTypeError = () => new TypeError('failed');

    const event = await captureSentEvent(createTypeError());

    const [{ type, stacktrace }] = event.exception!.values!;
    expect([type, stacktrace!.frames!.at(-1)!.function]).toEqual(['TypeError', 'createTypeError']);
  });

  it('sends the code and status of an ApiError', async () => {
    const event = await captureSentEvent(new ApiError('server_error', 500));

    expect(event.exception!.values![0].value).toBe(
      'Request failed with code=server_error, status=500',
    );
  });
});
