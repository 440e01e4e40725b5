import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValue } from './key-value';

export const storage: KeyValue = AsyncStorage;
