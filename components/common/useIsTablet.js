import { useWindowDimensions } from 'react-native';

import { sizes } from '../../theme';

export function useIsTablet() {
  return useWindowDimensions().width >= sizes.tabletBreakpoint;
}
