export { useKeepAwake } from '@sayem314/react-native-keep-awake';
