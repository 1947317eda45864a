import { useStore } from 'zustand';
import {
  NOTIFICATION_ACTION_LABELS,
  NOTIFICATION_CATEGORY_ACTIONS,
} from '../../src/domain/notifications/plannedNotification';
import type { Workbench } from '../workbench/createWorkbench';

export function NotificationTray({
  workbench: { phone },
}: {
  workbench: Workbench;
}) {
  const { delivered } = useStore(phone.notifier.state);
  return (
    <section aria-label="Notifications" className="panel">
      <h2>Notifications</h2>
      {delivered.length === 0 && <p className="hint">None delivered.</p>}
      {[...delivered].reverse().map(({ id, content }) => (
        <article key={id} className="notification">
          <button
            aria-label="Clear"
            className="clear"
            onClick={() => phone.notifier.removeNotification(id)}
          >
            ×
          </button>
          <h3>{content.title}</h3>
          <p>{content.body}</p>
          <div className="button-row">
            {NOTIFICATION_CATEGORY_ACTIONS[content.category].map(action => (
              <button
                key={action}
                onClick={() => phone.pressNotificationAction(id, action)}
              >
                {NOTIFICATION_ACTION_LABELS[action]}
              </button>
            ))}
          </div>
        </article>
      ))}
    </section>
  );
}
