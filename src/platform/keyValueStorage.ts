import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'getMany' | 'removeMany'
>;
