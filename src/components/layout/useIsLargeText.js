import { useWindowDimensions } from 'react-native';

/** Whether the system's text is so large that things side by side should stack. */
export const useIsLargeText = () => useWindowDimensions().fontScale > 1.3;
