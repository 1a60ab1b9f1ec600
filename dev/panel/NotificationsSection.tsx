import { lightFormat } from 'date-fns/lightFormat';
import { getTriggerTimestamp } from '../../src/domain/notifications/schedule';
import {
  backgroundRunCount,
  type DeliveredNotification,
  deliveredNotifications,
  grantOpenedSetting,
  notificationTap,
  openedSettings,
  pendingNotifications,
} from '../standIns/notifications';
import { clock, clockOffsetMs, reopenAt } from '../standIns/system';
import { useDevValue } from '../values';

const VISIBLE_DELIVERED_COUNT = 8;

function formatTimestamp(timestamp: number): string {
  return lightFormat(timestamp, 'MM-dd HH:mm');
}

export function NotificationsSection() {
  const delivered = useDevValue(deliveredNotifications);
  const settingsPage = useDevValue(openedSettings);

  function grantSettingAndResume(): void {
    grantOpenedSetting();
    reopenAt.set(clock.now());
  }

  return (
    <section>
      <h3>Notifications</h3>
      {settingsPage && (
        <p>
          The app opened the system settings ({settingsPage}).{' '}
          <button onClick={grantSettingAndResume}>Grant and return</button>
        </p>
      )}
      {delivered.slice(0, VISIBLE_DELIVERED_COUNT).map((notification) => (
        <DeliveredCard key={notification.id} notification={notification} />
      ))}
      <PendingList />
      <button onClick={() => backgroundRunCount.set(backgroundRunCount.get() + 1)}>
        Run background refresh
      </button>
    </section>
  );
}

function DeliveredCard({ notification }: { notification: DeliveredNotification }) {
  const { id, title, body, deliveredAt, sound } = notification;
  return (
    <article
      aria-label={title}
      style={{ marginBottom: 8, padding: 8, borderRadius: 8, background: '#F1F7F6' }}
    >
      <strong>{title}</strong>
      <div dir="auto">{body}</div>
      <div>
        {formatTimestamp(deliveredAt)}, sound: {sound}
      </div>
      <button onClick={() => notificationTap.set({ id })}>Tap</button>{' '}
      <button onClick={() => notificationTap.set({ id, isColdStart: true })}>Tap as a cold start</button>
    </article>
  );
}

function PendingList() {
  useDevValue(clockOffsetMs);
  const pending = useDevValue(pendingNotifications)
    .map((entry) => ({ ...entry, timestamp: getTriggerTimestamp(entry.trigger, clock.now()) }))
    .sort((a, b) => a.timestamp - b.timestamp);
  return (
    <details>
      <summary>{pending.length} pending</summary>
      <p>A time moves the clock there, with the app open.</p>
      {pending.map(({ id, title, channel, timestamp }) => (
        <div key={id}>
          <button onClick={() => clockOffsetMs.set(timestamp - Date.now())}>
            {formatTimestamp(timestamp)}
          </button>{' '}
          {title} ({channel})
        </div>
      ))}
    </details>
  );
}
