import { useEffect, useState } from 'react';

const INPUT_DELAY_MS = 700;

/**
 * True for a moment after `subject` appears or changes, while a press can still have been aimed at
 * the previous content. It is false without a `subject`, and while that is still `initialSubject`.
 */
export function useInputDelay(subject, initialSubject = null) {
  const [enabledSubject, setEnabledSubject] = useState(initialSubject);

  useEffect(() => {
    if (!subject) return undefined;
    const timer = setTimeout(() => setEnabledSubject(subject), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [subject]);

  return Boolean(subject) && subject !== enabledSubject;
}
