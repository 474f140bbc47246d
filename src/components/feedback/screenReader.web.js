/** A browser does not tell, and react-native-web always answers yes. */
export const isScreenReaderOn = async () => false;
