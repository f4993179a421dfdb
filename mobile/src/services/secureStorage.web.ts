// A browser has no keychain; this is the origin's local storage.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
