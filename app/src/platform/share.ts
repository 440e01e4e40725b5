import { Share } from 'react-native';

/** Opens the share sheet. False means that there is none, so the caller should copy instead. */
export function shareText(text: string): Promise<boolean> {
  return Share.share({ message: text }).then(
    () => true,
    () => false,
  );
}
