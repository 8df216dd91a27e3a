import * as Notifications from 'expo-notifications';

import { nativePushService } from './nativePushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const getPermissions = Notifications.getPermissionsAsync as jest.Mock;
const getLastResponse = Notifications.getLastNotificationResponse as jest.Mock;

describe('nativePushService', () => {
  it('prompts once when Android reports denied before the first prompt', async () => {
    getPermissions.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

    await nativePushService.register();
    await nativePushService.register();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('identifies a notification by its thread', async () => {
    getPermissions.mockResolvedValue({ granted: true });

    await nativePushService.onReceive({ threadId: 'thread-1', title: 'Ana', body: 'Hello' });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ identifier: 'thread-1' }),
    );
  });

  it('reports and clears the notification that launched the app', () => {
    getLastResponse.mockReturnValue({ notification: { request: { identifier: 'thread-1' } } });
    const listener = jest.fn();

    nativePushService.onOpen(listener);

    expect(listener).toHaveBeenCalledWith('thread-1');
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
