import { getFieldValue } from '@gatebook/domain/edits';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import ActionButton from './ActionButton';
import AppText from './AppText';
import RadioCard from './RadioCard';
import Screen from './Screen';
import ScreenFooter from './ScreenFooter';
import ScrollContent from './ScrollContent';
import SectionTitle from './SectionTitle';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { colors, spacing } from '../../theme';

function describeAuthor({ changedBy, changedByName }, user) {
  if (changedBy === user.id) return { title: 'Already changed', name: 'You', label: 'Saved now' };
  return {
    title: 'Changed by someone else',
    name: changedByName ?? 'Someone else',
    label: changedByName ? `${changedByName}'s` : 'Theirs',
  };
}

function formatGroup({ mainPath, format = String, nullText = 'None' }, record) {
  const value = getFieldValue(record, mainPath) ?? null;
  return value === null ? nullText : format(value, record);
}

/**
 * Shows both versions of each conflicting field. The saved one is selected at first, so that saving
 * without reading replaces nothing.
 *
 * @param {object} props.conflict The `conflict` of useEditForm's result.
 * @param {string} props.submitLabel
 */
export default function EditConflictScreen({ conflict, submitLabel }) {
  const { groups, savedRecord, ownRecord, changedAt, wasQueued } = conflict;
  const { user } = useSession();
  const { formatTimestamp } = useSiteTime();
  const [ownGroups, setOwnGroups] = useState([]);

  useEffect(() => Keyboard.dismiss(), []);

  function selectVersion(group, { isOwn }) {
    const otherGroups = ownGroups.filter((ownGroup) => ownGroup !== group);
    setOwnGroups(isOwn ? [...otherGroups, group] : otherGroups);
  }

  const author = describeAuthor(conflict, user);
  const timeText = changedAt ? ` (${formatTimestamp(changedAt)})` : '';
  const causeText = wasQueued ? 'before this change was sent' : 'while this form was open';
  return (
    <Screen title={author.title}>
      <ScrollContent>
        <AppText color={colors.muted}>
          {`${author.name} saved another version${timeText} ${causeText}. Choose what to keep.`}
        </AppText>
        {groups.map((group) => (
          <View
            key={group.mainPath}
            role="radiogroup"
            aria-label={group.label}
            style={styles.field}>
            <SectionTitle title={group.label} />
            <RadioCard
              label={author.label}
              text={formatGroup(group, savedRecord)}
              isSelected={!ownGroups.includes(group)}
              onPress={() => selectVersion(group, { isOwn: false })}
            />
            <RadioCard
              label="Yours"
              text={formatGroup(group, ownRecord)}
              isSelected={ownGroups.includes(group)}
              onPress={() => selectVersion(group, { isOwn: true })}
            />
          </View>
        ))}
      </ScrollContent>
      <ScreenFooter>
        <ActionButton label={submitLabel} onPress={() => conflict.onResolve(ownGroups)} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.gap },
});
