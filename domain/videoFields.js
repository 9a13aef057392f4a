import { createNumberRange } from './numberFields.js';
import { createTextFields } from './textFields.js';

const MAX_DURATION_SEC = 86_400;
// An HTTPS URL, since release builds block plain HTTP, or the path of a tutorial on the server.
const VIDEO_PATH_PATTERN = /^(https:\/\/[^\s/]+\/\S*|\/tutorials\/[\w-]+\.mp4)$/i;

export function createVideoShape(z) {
  const textFields = createTextFields(z);
  return {
    title: textFields.requireLine('Enter the title'),
    durationSec: createNumberRange(z.int, 1, MAX_DURATION_SEC, 'Enter a length such as 1:30'),
    videoPath: textFields
      .requireText('Enter the link')
      .refine((path) => VIDEO_PATH_PATTERN.test(path), 'Enter a link that starts with https://'),
  };
}
