import { assessPosition, TIME_ENTRY_KIND_LABELS } from '@gatebook/domain/timeEntries';
import { useWatch } from 'react-hook-form';

import LeftAtFields from './LeftAtFields';
import OverrideReasonField from './OverrideReasonField';
import SelfieButton from './SelfieButton';
import SelfiePreview from './SelfiePreview';
import ZoneStatus from './ZoneStatus';
import { useClockForm } from './useClockForm';
import { usePosition } from './usePosition';
import { useSelfie } from './useSelfie';
import { useSession } from '../../hooks/useSession';
import { joinParts } from '../../utils/text';
import FormScreen from '../common/FormScreen';
import SegmentedControl from '../common/SegmentedControl';
import ShiftFeeTotals from '../feeCollections/ShiftFeeTotals';

const KIND_OPTIONS = { in: 'Start shift', out: 'End shift' };

/**
 * @param {?import('../../api/schema').Shift} props.shift The author's open or latest shift.
 * @param {import('../../api/schema').User} [props.colleague] The author, if not the active user.
 * @param {() => Promise<unknown>} props.onRejection Reloads `shift` and the site.
 */
export default function ClockForm({ kind, onKindChange, shift, colleague, onRejection }) {
  const { site } = useSession();
  const { position, isLocating, refreshPosition } = usePosition();
  const selfie = useSelfie();
  const assessment = position && assessPosition(site, position);
  const { form, needsReason, needsLeftAt, selectKind } = useClockForm({
    kind,
    onKindChange,
    shift,
    colleague,
    onRejection,
    position,
    isPositionFlagged: assessment?.flags.length > 0,
    photoPath: selfie.photoPath,
  });
  const overrideReason = useWatch({ control: form.methods.control, name: 'overrideReason' });

  return (
    <FormScreen
      title={joinParts(TIME_ENTRY_KIND_LABELS[kind], colleague?.displayName)}
      form={form}
      submitLabel={TIME_ENTRY_KIND_LABELS[kind]}
      footerAction={<SelfieButton selfie={selfie} />}
      isFullHeight
      isSubmitDisabled={isLocating || !selfie.photoPath || (needsReason && !overrideReason.trim())}>
      <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={selectKind} />
      {needsLeftAt && <LeftAtFields shift={shift} />}
      {kind === 'out' && <ShiftFeeTotals shift={shift} colleague={colleague} />}
      <ZoneStatus assessment={isLocating ? null : assessment} onRefresh={refreshPosition} />
      {needsReason && <OverrideReasonField />}
      <SelfiePreview selfie={selfie} />
    </FormScreen>
  );
}
