import { useWindowDimensions } from 'react-native';

/** How much larger than normal the person wants text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Whether the system applies that scale to text by itself. */
export const systemScalesText: boolean = true;
