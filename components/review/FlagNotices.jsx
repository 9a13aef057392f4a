import { getCauseBadge } from './reviewLabels';
import Notice from '../common/Notice';

const FLAG_EXPLANATIONS = {
  clock_skew: 'The time it reached the server was recorded instead.',
  added_after_closure: 'A photo or comment came in later.',
  replaced_label: 'It had been replaced before the patrol started.',
  replaced_edit: 'The audit log has both values.',
  check_in_mismatch: 'The audit log has both.',
  possible_duplicate: 'If it is one person, a supervisor merges the two visitors.',
  visitor_renamed: 'The audit log has the earlier name.',
  visitor_replaced: 'The booking had been given to a different person. Check who came.',
  check_out_mismatch: 'The audit log has both times.',
};

function describeFlag(flag) {
  return [getCauseBadge(flag).label, FLAG_EXPLANATIONS[flag]].filter(Boolean).join('. ');
}

/** @param {string[]} [props.flags] Absent for a record that has not been sent. */
export default function FlagNotices({ flags = [] }) {
  return flags.map((flag) => <Notice key={flag} icon="flag-outline" text={describeFlag(flag)} />);
}
