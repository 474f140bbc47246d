import { View } from 'react-native';
import { GUTTER, RADIUS, themedStyles } from '../look/theme';

/** @param {import('react-native').ViewProps} props */
export function Card({ style, ...rest }) {
  return <View {...rest} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: 12,
    padding: GUTTER,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
