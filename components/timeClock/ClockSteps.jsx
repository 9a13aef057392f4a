import { TIME_ENTRY_KIND_LABELS } from '@gatebook/domain/timeEntries';
import { useState } from 'react';

import ClockForm from './ClockForm';
import PermissionGate from '../common/PermissionGate';

/**
 * Asks for the permissions of a time entry, then renders ClockForm, which receives the other props.
 *
 * @param {'in' | 'out'} props.initialKind
 */
export default function ClockSteps({ initialKind, ...formProps }) {
  const [kind, setKind] = useState(initialKind);
  const screenTitle = TIME_ENTRY_KIND_LABELS[kind];

  return (
    <PermissionGate
      permission="location"
      screenTitle={screenTitle}
      title={`Location needed to clock ${kind}`}
      hint="Gatebook checks that you are at the site. It does not track you during your shift.">
      <PermissionGate
        permission="camera"
        screenTitle={screenTitle}
        title={`Camera needed to clock ${kind}`}
        hint="A selfie shows your supervisor that it was you.">
        <ClockForm kind={kind} onKindChange={setKind} {...formProps} />
      </PermissionGate>
    </PermissionGate>
  );
}
