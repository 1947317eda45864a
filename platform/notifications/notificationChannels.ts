import {
  AndroidImportance,
  type AndroidChannel,
} from 'react-native-notify-kit';
import type { NotificationCategory } from '../../src/domain/notifications/plannedNotification';

const ALERTING = { importance: AndroidImportance.HIGH, sound: 'default' };

/** The category is the channel id. Android fixes these values on creation. */
export const CHANNELS_BY_CATEGORY: Record<
  NotificationCategory,
  Omit<AndroidChannel, 'id'>
> = {
  reminder: {
    ...ALERTING,
    name: 'Reminders',
    description: 'When it is time to leave',
  },
  tripInProgress: {
    name: 'Trip in progress',
    description: 'A quiet Arrive button while you travel',
    importance: AndroidImportance.LOW,
    badge: false,
    lights: false,
    vibration: false,
  },
  tripOverdue: {
    ...ALERTING,
    name: 'Forgotten arrivals',
    description: 'When a trip runs much longer than usual',
  },
  detection: {
    ...ALERTING,
    name: 'Arrival detection',
    description: 'Asks before saving a detected departure or arrival',
  },
};
