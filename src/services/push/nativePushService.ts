import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n/i18n';

import type { PushService } from './types';

const CHANNEL_ID = 'messages';

let hasRegistered = false;

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Does nothing on iOS. Android needs a channel before it shows a prompt or a notification. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('messages.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Shows local notifications, identified by their thread's id. It requests no vendor token. */
export const nativePushService: PushService = {
  async register() {
    if (hasRegistered) return;
    hasRegistered = true;
    await createChannel();
    // Android 13 reports `status` as denied before its first prompt, so `canAskAgain` decides.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  async onReceive({ threadId, title, body }) {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: threadId,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  dismiss: Notifications.dismissNotificationAsync,
  dismissAll: Notifications.dismissAllNotificationsAsync,
};
