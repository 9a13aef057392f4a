import { Dimensions, useWindowDimensions } from 'react-native';

import { sizes } from '../../theme';

/** For code outside components. */
export function isTabletWindow() {
  return Dimensions.get('window').width >= sizes.tabletBreakpoint;
}

export function useIsTablet() {
  return useWindowDimensions().width >= sizes.tabletBreakpoint;
}
