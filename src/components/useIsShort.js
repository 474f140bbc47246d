import { useWindowDimensions } from 'react-native';

/** Whether the screen is so short that layouts should give up their spare room. */
export const useIsShort = () => useWindowDimensions().height < 700;
