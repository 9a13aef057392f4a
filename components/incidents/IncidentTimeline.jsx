import { hasEarlierOccurrence } from '@gatebook/domain/incidents';
import { StyleSheet, View } from 'react-native';

import { useSiteTime } from '../../hooks/useSiteTime';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import IconCircle from '../common/IconCircle';
import Panel from '../common/Panel';
import SectionTitle from '../common/SectionTitle';
import { useDeferredRows } from '../common/useDeferredRows';

const ICONS_BY_KIND = {
  occurrence: { icon: 'time-outline', tone: 'grey' },
  report: { icon: 'warning-outline', tone: 'red' },
  comment: { icon: 'chatbubble-outline', tone: 'indigo' },
  closure: { icon: 'checkmark-outline', tone: 'green' },
};

function buildCommentEvent({ createdAt, authorName, ...comment }) {
  return { ...comment, kind: 'comment', at: createdAt, title: authorName };
}

/** Oldest first. Events with the same time keep the order in which they are listed here. */
function listEvents(incident) {
  const { occurredAt, createdAt, reporterName, closedAt, closedByName, comments = [] } = incident;
  const events = [
    hasEarlierOccurrence(incident) && { kind: 'occurrence', at: occurredAt, title: 'Happened' },
    { kind: 'report', at: createdAt, title: `Reported by ${reporterName}` },
    ...comments.map(buildCommentEvent),
    closedAt && {
      kind: 'closure',
      at: closedAt,
      title: `Closed by ${closedByName}`,
      text: incident.closingNote,
    },
  ];
  return events.filter(Boolean).sort((first, second) => first.at.localeCompare(second.at));
}

export default function IncidentTimeline({ incident }) {
  const { formatTimestamp } = useSiteTime();
  const events = useDeferredRows(listEvents(incident));

  return (
    <>
      <SectionTitle title="Timeline" />
      <Panel>
        {events.map(({ id, kind, at, title, text, isPending }) => (
          <View key={id ?? kind} style={styles.event}>
            <IconCircle {...ICONS_BY_KIND[kind]} />
            <View style={styles.details}>
              <AppText variant="title">{title}</AppText>
              <AppText variant="secondary">
                {joinParts(formatTimestamp(at), isPending && 'waiting to send')}
              </AppText>
              {Boolean(text) && (
                <AppText selectable style={styles.text}>
                  {text}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: spacing.gap, paddingVertical: spacing.gap },
  details: { flex: 1 },
  text: { marginTop: spacing.tiny },
});
