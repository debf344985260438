import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../keyValueStorage';

export const storage: KeyValueStorage = createAsyncStorage('inkfield');
