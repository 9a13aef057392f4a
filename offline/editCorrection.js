/** The `getCorrection` of an edit that `screen` corrects. A deleted record's edit has none. */
export function createEditCorrection(screen, uncorrectableErrorCodes = ['not_found']) {
  return function getCorrection({ lastError }) {
    if (uncorrectableErrorCodes.includes(lastError?.code)) return null;
    return { label: lastError?.conflict ? 'Choose' : 'Correct', screen };
  };
}
