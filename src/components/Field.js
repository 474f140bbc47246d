import { TextInput } from 'react-native';
import { MIN_TARGET, themedStyles, useColors } from './theme';

/** @param {import('react-native').TextInputProps & {label: string}} props */
export function Field({ label, style, ...rest }) {
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      placeholderTextColor={useColors().muted}
      {...rest}
      style={[useStyles().field, style]}
    />
  );
}

const useStyles = themedStyles(colors => ({
  field: {
    minHeight: MIN_TARGET,
    paddingHorizontal: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontSize: 16,
  },
}));
