import { useContext, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import { ErrorViewsContext } from './useErrorScroll';
import { colors, spacing } from '../../theme';

/**
 * The error below a field. FormScreen scrolls to the first one after a submission.
 *
 * @param {string} [props.message] Without it, nothing is rendered.
 */
export default function FieldError({ message }) {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || !errorViews) return undefined;
    errorViews.add(view);
    return () => {
      errorViews.delete(view);
    };
  }, [errorViews, message]);

  if (!message) return null;
  return (
    <AppText
      ref={viewRef}
      variant="secondary"
      color={colors.error}
      role="alert"
      aria-live="polite"
      style={styles.error}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: spacing.tiny, paddingHorizontal: spacing.tiny },
});
