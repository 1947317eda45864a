import { partition } from 'es-toolkit/array/partition';
import { createStore } from 'zustand/vanilla';
import type { PlannedNotification } from '../../src/domain/notifications/plannedNotification';
import type { Clock } from '../../src/services/clock';
import type {
  ExactAlarmPermission,
  NotificationPermission,
  Notifier,
} from '../../src/services/notifier';

/** iOS keeps only the soonest 64 pending notifications. */
const MAX_PENDING_COUNT = 64;

interface NotifierState {
  permission: NotificationPermission;
  exactAlarmPermission: ExactAlarmPermission;
  pending: PlannedNotification[];
  delivered: PlannedNotification[];
}

/** Keeps notifications in lists and delivers them by `clock`. */
export function createListNotifier(clock: Clock) {
  const state = createStore<NotifierState>(() => ({
    permission: 'undetermined',
    exactAlarmPermission: 'notApplicable',
    pending: [],
    delivered: [],
  }));
  /** Every delivery in order, including notifications removed since. */
  const deliveryLog: PlannedNotification[] = [];

  function removeNotification(id: string): void {
    state.setState(({ pending, delivered }) => ({
      pending: pending.filter(notification => notification.id !== id),
      delivered: delivered.filter(notification => notification.id !== id),
    }));
  }

  function deliverDueNotifications(): void {
    const current = state.getState();
    const [due, pending] = partition(
      current.pending,
      ({ fireAt }) => fireAt <= clock.now(),
    );
    if (due.length === 0) {
      return;
    }
    const shown = current.permission === 'granted' ? due : [];
    deliveryLog.push(...shown);
    state.setState({ pending, delivered: [...current.delivered, ...shown] });
  }

  const notifier: Notifier = {
    async schedule(id, fireAt, content) {
      if (state.getState().permission !== 'granted') {
        return 'denied';
      }
      removeNotification(id);
      state.setState(({ pending }) => ({
        pending: [...pending, { id, fireAt, content }]
          .sort((left, right) => left.fireAt - right.fireAt)
          .slice(0, MAX_PENDING_COUNT),
      }));
      deliverDueNotifications();
      return 'scheduled';
    },
    cancel: async id => removeNotification(id),
    async listPendingIds() {
      deliverDueNotifications();
      return state.getState().pending.map(({ id }) => id);
    },
    permission: async () => state.getState().permission,
    async requestPermission() {
      if (state.getState().permission === 'undetermined') {
        state.setState({ permission: 'granted' });
      }
      return state.getState().permission;
    },
    // Stands for a user who opens the system settings and allows it there.
    openNotificationSettings: async () =>
      state.setState({ permission: 'granted' }),
    getExactAlarmPermission: async () => state.getState().exactAlarmPermission,
    openExactAlarmSettings: async () =>
      state.setState({ exactAlarmPermission: 'granted' }),
  };

  clock.subscribe(deliverDueNotifications);
  return {
    ...notifier,
    state,
    deliveryLog,
    deliverDueNotifications,
    removeNotification,
    /** As after a force stop on Android. */
    erasePendingNotifications: () => state.setState({ pending: [] }),
  };
}

export type ListNotifier = ReturnType<typeof createListNotifier>;
