import notifications, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

import { i18n } from '../../i18n/i18n';
import type { Reminders } from './types';

export const reminders: Reminders = {
  supported: true,

  async ask() {
    const { authorizationStatus } = await notifications.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async schedule({ id, atMs, title, body }) {
    const channelId = await notifications.createChannel({
      id: 'reminders',
      name: i18n.t('reminders.channel', { ns: 'device' }),
    });
    if (atMs <= Date.now()) return notifications.cancelTriggerNotification(id);
    await notifications.createTriggerNotification(
      {
        id,
        title,
        body,
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: atMs,
        // Inexact, so that the app needs no permission for exact alarms.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancel: id => notifications.cancelNotification(id),
};
