import { Linking } from 'react-native';

/** Says whether the dialer opened. It just tries, as Android's canOpenURL can be wrong. */
export function dial(phone: string): Promise<boolean> {
  return Linking.openURL(`tel:${phone}`).then(
    () => true,
    () => false,
  );
}
