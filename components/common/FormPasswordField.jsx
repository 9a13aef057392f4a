import { useState } from 'react';

import FormTextField from './FormTextField';
import IconButton from './IconButton';
import { colors } from '../../theme';

/** A FormTextField with a button that toggles `secureTextEntry`. */
export default function FormPasswordField(fieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          color={colors.muted}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
