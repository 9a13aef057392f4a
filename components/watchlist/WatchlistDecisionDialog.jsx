import { buildNotThisPersonAdmission, isPossibleMatch } from '@gatebook/domain/watchlist';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMatchedFields, getEntryValues, getMatchHeading } from './watchlistLabels';
import { radii, spacing, tones } from '../../theme';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import DialogFrame from '../common/DialogFrame';
import ReasonDialog from '../common/ReasonDialog';

/**
 * @param {{arrival: object, hits: object[], resolve: (decision: ?object) => void}} props.request
 *   `resolve` takes a WatchlistDecision, or null to cancel.
 * @param {object[]} props.entries The site's watchlist entries, whose values are shown for each
 *   hit.
 */
export default function WatchlistDecisionDialog({ request: { arrival, hits, resolve }, entries }) {
  const [isAdmitting, setIsAdmitting] = useState(false);
  const { fullName } = arrival.visitor;
  const isPossible = hits.every(isPossibleMatch);

  function describeEntry({ entryId }) {
    const entry = entries.find(({ id }) => id === entryId);
    return entry ? `Listed as ${joinParts(...getEntryValues(entry))}` : 'No longer listed';
  }

  function renderHit(hit) {
    const { background, foreground } = tones[getMatchHeading([hit]).tone];
    return (
      <View key={hit.entryId} accessible style={[styles.hit, { backgroundColor: background }]}>
        <AppText variant="title" color={foreground}>
          {hit.reason}
        </AppText>
        <AppText variant="label">{describeMatchedFields(hit)}</AppText>
        <AppText variant="secondary" color={tones.grey.foreground}>
          {describeEntry(hit)}
        </AppText>
      </View>
    );
  }

  if (isAdmitting) {
    return (
      <ReasonDialog
        title={`Admit ${fullName}?`}
        message="Supervisors will see the match and your reason."
        confirmLabel="Admit"
        onSubmit={(reason) => resolve({ isDenied: false, watchlistAdmission: { reason, hits } })}
        onClose={() => setIsAdmitting(false)}
      />
    );
  }

  return (
    <DialogFrame
      title={getMatchHeading(hits).title}
      message={`Check who this is before you let ${fullName} in.`}
      details={hits.map(renderHit)}
      onClose={() => resolve(null)}>
      {isPossible && (
        <ActionButton
          label="Not this person"
          onPress={() =>
            resolve({ isDenied: false, watchlistAdmission: buildNotThisPersonAdmission(hits) })
          }
        />
      )}
      <ActionButton
        label="Turn away"
        variant={isPossible ? 'secondary' : 'primary'}
        onPress={() => resolve({ isDenied: true, hits })}
      />
      <ButtonRow>
        <ActionButton
          label="Admit with a reason"
          variant="secondary"
          onPress={() => setIsAdmitting(true)}
        />
        <ActionButton label="Cancel" variant="secondary" onPress={() => resolve(null)} />
      </ButtonRow>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  hit: { gap: spacing.tiny, padding: spacing.gap, borderRadius: radii.control },
});
