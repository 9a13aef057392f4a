import { hasRole } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import MenuRow from './MenuRow';
import Panel from './Panel';
import ScrollContent from './ScrollContent';
import SectionTitle from './SectionTitle';
import { ListContext } from '../../contexts/listDetailContexts';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';

/**
 * A menu of screens. `sections` are laid out in columns when the width allows.
 *
 * @param {{title: string, role?: string, entries: object[]}[]} props.sections `role` is the minimum
 *   role. An entry has a `screen` name and the props of a MenuRow.
 * @param {string[]} [props.hiddenScreens] The entries with these `screen` names are omitted.
 * @param {Record<string, number>} [props.countsByScreen] The `count` of each entry that has one.
 */
export default function SectionedMenu({ sections, hiddenScreens = [], countsByScreen = {} }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { selectedRoute } = useContext(ListContext);
  const allowedSections = sections.filter(({ role = 'guard' }) => hasRole(user, role));

  return (
    <ScrollContent isFullWidth={allowedSections.length > 1}>
      <View style={styles.grid}>
        {allowedSections.map(({ title, entries }) => (
          <View key={title} style={styles.section}>
            <SectionTitle title={title} />
            <Panel>
              {entries
                .filter(({ screen }) => !hiddenScreens.includes(screen))
                .map(({ screen, ...rowProps }) => (
                  <MenuRow
                    key={screen}
                    {...rowProps}
                    count={countsByScreen[screen]}
                    isSelected={screen === selectedRoute?.name}
                    onPress={() => navigation.navigate(screen)}
                  />
                ))}
            </Panel>
          </View>
        ))}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.section, rowGap: spacing.gap },
  section: { flexGrow: 1, flexBasis: 260, gap: spacing.gap, maxWidth: '100%' },
});
