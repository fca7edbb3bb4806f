import AsyncStorage from '@react-native-async-storage/async-storage';

export const preferences = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
};
