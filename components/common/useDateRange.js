import { useMemo, useState } from 'react';

import { useSiteTime } from '../../hooks/useSiteTime';
import { resolveDateRange } from '../../utils/dateRanges';

/** The state of a DateRangeField: `[{from, to, label}, onChange]`. */
export function useDateRange(initialPreset = 'last_7_days') {
  const { today } = useSiteTime();
  const [selection, setSelection] = useState({ preset: initialPreset });
  return [useMemo(() => resolveDateRange(selection, today), [selection, today]), setSelection];
}
