import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import EmergencyButton from './EmergencyButton';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';
import TabHeader from './TabHeader';
import { PaneIndexContext } from '../../contexts/listDetailContexts';
import { colors, spacing } from '../../theme';

// The tab bar already covers the bottom inset.
const TAB_ROOT_EDGES = ['top', 'left', 'right'];

/**
 * The layout of every signed-in screen: safe area, header and offline banner.
 *
 * @param {string} [props.title] When omitted, the header is a TabHeader.
 * @param {string} [props.subtitle]
 * @param {boolean} [props.hasEmergencyButton] Replaces `headerActions`. A TabHeader always has one.
 * @param {React.ReactNode} [props.headerActions]
 * @param {boolean} [props.isTabRoot]
 * @param {boolean} [props.isHidden] Its children stay mounted.
 */
export default function Screen({
  title,
  subtitle,
  hasEmergencyButton = false,
  headerActions,
  isTabRoot = false,
  isHidden = false,
  children,
}) {
  const isBesideList = useContext(PaneIndexContext) !== null;
  return (
    <SafeAreaView
      edges={isTabRoot ? TAB_ROOT_EDGES : undefined}
      style={[styles.screen, isHidden && styles.hidden]}>
      {title ? (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={
            hasEmergencyButton ? <EmergencyButton style={styles.emergency} /> : headerActions
          }
        />
      ) : (
        <TabHeader actions={headerActions} />
      )}
      {!isBesideList && <OfflineBanner />}
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  emergency: { marginLeft: spacing.small, marginRight: spacing.gap },
  hidden: { display: 'none' },
});
