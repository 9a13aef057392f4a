import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import Card from './Card';
import { radii, spacing } from '../../theme';

/** A card with a divider between its children. Renders nothing without children. */
export default function Panel({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.panel}>
      {rows.map((child, index) => (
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
