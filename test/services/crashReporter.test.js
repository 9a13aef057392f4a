import Bugsnag from '@bugsnag/expo';

import { startCrashReporter } from '../../services/crashReporter';

const API_KEY = '0123456789abcdef0123456789abcdef';

// Bugsnag's own client and delivery run. Only the network is mocked.
jest.mock('@react-native-community/netinfo', () => ({
  fetch: async () => ({ isConnected: true }),
  addEventListener: jest.fn(),
}));

const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

/** Resolves with the body of the next error report. `createResponse` stubs the response. */
function captureNextReport(createResponse = async () => ({ ok: true, text: async () => '' })) {
  return new Promise((resolve) => {
    fetchMock.mockImplementation((url, { body } = {}) => {
      if (url.includes('notify')) resolve(body);
      return createResponse();
    });
  });
}

test('does not start Bugsnag when the API key is undefined', () => {
  const startSpy = jest.spyOn(Bugsnag, 'start');

  startCrashReporter(undefined).reportRenderError(new Error('Render failed'), '');

  expect(startSpy).not.toHaveBeenCalled();
});

describe('with an API key', () => {
  let crashReporter;
  beforeAll(async () => {
    for (const method of ['debug', 'info', 'warn', 'error'])
      jest.spyOn(console, method).mockImplementation();
    captureNextReport();
    crashReporter = startCrashReporter(API_KEY);
  });

  test('a report has the error class, the stack and the component stack', async () => {
    const reportPromise = captureNextReport();

    crashReporter.reportRenderError(new TypeError('Render failed'), 'at VisitCard');

    const [event] = JSON.parse(await reportPromise).events;
    expect(event.exceptions[0].errorClass).toBe('TypeError');
    expect(event.exceptions[0].stacktrace[0].file).toContain('crashReporter.test.js');
    expect(event.metaData.react).toEqual({ componentStack: 'at VisitCard' });
  });

  test.each([
    ['message', new Error('Invalid visitor\nNoemi')],
    ['cause', new Error('Request failed', { cause: new Error('Bearer Noemi') })],
    ['thrown value', { visitor: { fullName: 'Noemi' } }],
  ])('a report omits the text of the %s', async (_part, error) => {
    const reportPromise = captureNextReport();

    crashReporter.reportRenderError(error, '');

    expect(await reportPromise).not.toContain('Noemi');
  });

  test('a report omits earlier URLs and console output', async () => {
    const reportPromise = captureNextReport();
    await fetch('https://gatebook.example.com/visits?q=Noemi');
    console.warn('Noemi');

    crashReporter.reportRenderError(new Error('Render failed'), '');

    expect(await reportPromise).not.toContain('Noemi');
  });

  test('sends the next report after a delivery fails with a network error', async () => {
    const failedReportPromise = captureNextReport(() =>
      Promise.reject(new Error('Network request failed'))
    );
    crashReporter.reportRenderError(new Error('Render failed'), '');
    await failedReportPromise;
    const reportPromise = captureNextReport();

    crashReporter.reportRenderError(new RangeError('Render failed'), '');

    expect(await reportPromise).toContain('RangeError');
  });
});
