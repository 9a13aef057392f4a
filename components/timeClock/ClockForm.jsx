import { assessPosition, TIME_ENTRY_KIND_LABELS } from '@gatebook/domain/timeEntries';
import { useWatch } from 'react-hook-form';

import OverrideReasonField from './OverrideReasonField';
import SelfieButton from './SelfieButton';
import SelfiePreview from './SelfiePreview';
import ZoneStatus from './ZoneStatus';
import { useClockForm } from './useClockForm';
import { usePosition } from './usePosition';
import { useSelfie } from './useSelfie';
import { useSession } from '../../hooks/useSession';
import FormScreen from '../common/FormScreen';
import SegmentedControl from '../common/SegmentedControl';

const KIND_OPTIONS = { in: 'Start shift', out: 'End shift' };

export default function ClockForm({ kind, onKindChange }) {
  const { site } = useSession();
  const { position, isLocating, refreshPosition } = usePosition();
  const selfie = useSelfie();
  const assessment = position && assessPosition(site, position);
  const { form, needsReason, selectKind } = useClockForm({
    kind,
    onKindChange,
    position,
    isPositionFlagged: assessment?.flags.length > 0,
    photoPath: selfie.photoPath,
  });
  const overrideReason = useWatch({ control: form.methods.control, name: 'overrideReason' });

  return (
    <FormScreen
      title={TIME_ENTRY_KIND_LABELS[kind]}
      form={form}
      submitLabel={TIME_ENTRY_KIND_LABELS[kind]}
      footerAction={<SelfieButton selfie={selfie} />}
      isFullHeight
      isSubmitDisabled={isLocating || !selfie.photoPath || (needsReason && !overrideReason.trim())}>
      <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={selectKind} />
      <ZoneStatus assessment={isLocating ? null : assessment} onRefresh={refreshPosition} />
      {needsReason && <OverrideReasonField />}
      <SelfiePreview selfie={selfie} />
    </FormScreen>
  );
}
