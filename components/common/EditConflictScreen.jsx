import { getFieldValue, listFieldPaths } from '@gatebook/domain/edits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionButton from './ActionButton';
import AppText from './AppText';
import RadioCard from './RadioCard';
import Screen from './Screen';
import ScreenFooter from './ScreenFooter';
import ScrollContent from './ScrollContent';
import SectionTitle from './SectionTitle';
import { useSiteTime } from '../../hooks/useSiteTime';
import { colors, spacing } from '../../theme';

/**
 * Shows both versions of each conflicting field. The colleague's is selected at first, so that
 * saving without reading replaces nothing.
 *
 * @param {object} props.conflict The `conflict` of useEditForm's result.
 * @param {string} props.submitLabel
 */
export default function EditConflictScreen({ conflict, submitLabel }) {
  const { currentValues, edit, record, fieldViews, changedByName, changedAt, wasQueued } = conflict;
  const { formatTimestamp } = useSiteTime();
  const [ownPaths, setOwnPaths] = useState([]);

  function formatField(fields, path) {
    const value = getFieldValue(fields, path);
    const { format = String } = fieldViews[path];
    return value === null ? 'None' : format(value, { ...record, ...fields });
  }

  function selectVersion(path, { isOwn }) {
    const otherPaths = ownPaths.filter((ownPath) => ownPath !== path);
    setOwnPaths(isOwn ? [...otherPaths, path] : otherPaths);
  }

  const timeText = changedAt ? ` (${formatTimestamp(changedAt)})` : '';
  const causeText = wasQueued ? 'before your change was sent' : 'while you were editing';
  return (
    <Screen title="Changed by someone else">
      <ScrollContent>
        <AppText color={colors.muted}>
          {`${changedByName ?? 'Someone'} edited this${timeText} ${causeText}. Choose what to keep.`}
        </AppText>
        {listFieldPaths(currentValues).map((path) => (
          <View
            key={path}
            role="radiogroup"
            aria-label={fieldViews[path].label}
            style={styles.field}>
            <SectionTitle title={fieldViews[path].label} />
            <RadioCard
              label={changedByName ? `${changedByName}'s` : 'Theirs'}
              text={formatField(currentValues, path)}
              isSelected={!ownPaths.includes(path)}
              onPress={() => selectVersion(path, { isOwn: false })}
            />
            <RadioCard
              label="Yours"
              text={formatField(edit, path)}
              isSelected={ownPaths.includes(path)}
              onPress={() => selectVersion(path, { isOwn: true })}
            />
          </View>
        ))}
      </ScrollContent>
      <ScreenFooter>
        <ActionButton label={submitLabel} onPress={() => conflict.onResolve(ownPaths)} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.gap },
});
