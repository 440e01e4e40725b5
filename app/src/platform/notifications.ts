import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const channelId = 'requests';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Asks once. `channelName` is what Android's settings call these notifications. */
export async function askToNotify(channelName: string): Promise<void> {
  // Android 13 shows no prompt until a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { status } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.UNDETERMINED)
    await Notifications.requestPermissionsAsync();
}

/** Shows a local notification if the person has allowed them. */
export async function notify(title: string, body: string): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body },
    trigger: { channelId },
  });
}
