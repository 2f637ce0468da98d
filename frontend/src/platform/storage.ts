import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany' | 'clear'
>;

export const storageAdapter: KeyValueStorage = createAsyncStorage('duebell');
