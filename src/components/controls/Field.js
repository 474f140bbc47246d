import { TextInput } from 'react-native';
import { Problem } from '../feedback/Problem';
import { MIN_TARGET, themedStyles, useColors } from '../look/theme';

/** Far more than any name or search. A flood of accents would freeze the drawing of the text. */
const MAX_LENGTH = 200;

/** @param {import('react-native').TextInputProps & {label: string}} props */
export function Field({ label, style, ...rest }) {
  return (
    <>
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_LENGTH}
        returnKeyType="done"
        placeholderTextColor={useColors().muted}
        {...rest}
        style={[useStyles().field, style]}
      />
      <Problem>
        {(rest.value?.length ?? 0) >= MAX_LENGTH &&
          `This field takes ${MAX_LENGTH} characters, and no more.`}
      </Problem>
    </>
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
