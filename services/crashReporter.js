import Bugsnag from '@bugsnag/expo';

const ALLOWED_METADATA_SECTIONS = ['app', 'device', 'react'];

/** Keeps the error's class and stack. A message or a rejected value can quote any record. */
function scrubEvent(event) {
  for (const error of event.errors) {
    error.errorMessage = '';
    // The stack parser reads the lines of a message as frames that have no line number.
    error.stacktrace = error.stacktrace.filter((frame) => frame.lineNumber);
  }
  for (const section of Object.keys(event.toJSON().metaData)) {
    if (!ALLOWED_METADATA_SECTIONS.includes(section)) event.clearMetadata(section);
  }
}

/** Starts reporting uncaught errors to Bugsnag. Without `apiKey`, nothing is reported. */
export function startCrashReporter(apiKey) {
  // Breadcrumbs would record console output and URLs, which hold search text.
  const client = apiKey
    ? Bugsnag.start({ apiKey, enabledBreadcrumbTypes: [], onError: scrubEvent })
    : null;

  return {
    reportRenderError(error, componentStack) {
      client?.notify(error, (event) => {
        event.severity = 'error';
        event.addMetadata('react', { componentStack });
      });
    },
  };
}
