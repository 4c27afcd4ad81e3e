// The default instance is excluded from iOS backups.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const settingsStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: key => AsyncStorage.removeItem(key),
};
