import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import Card from './Card';
import { radii, spacing } from '../../theme';

/** A card with a divider between its children. */
export default function Panel({ children }) {
  return (
    <Card style={styles.panel}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: spacing.tiny, borderRadius: radii.panel },
});
