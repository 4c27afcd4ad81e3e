import { format } from 'date-fns/format';
import { useActionState } from 'react';
import { useStoreValue } from '../utils/valueStore';
import { ClockControls } from './ClockControls';
import { PermissionControls } from './PermissionControls';
import './SidePanel.css';

const VISIBLE_HAPTIC_COUNT = 12;

function DemoDataForm({ devApi }) {
  const [message, loadDemoData, isLoading] = useActionState(
    () =>
      devApi.loadDemoData().then(
        () => 'Demo data loaded.',
        error => error.message,
      ),
    '',
  );
  return (
    <form action={loadDemoData}>
      <button disabled={isLoading}>Load demo data</button>
      <p aria-live="polite">{message}</p>
    </form>
  );
}

function CodeForm({ devApi }) {
  const [message, emitCode] = useActionState(
    (_, formData) =>
      devApi.emitScan(formData.get('code'))
        ? ''
        : 'Open a camera view in the app first.',
    '',
  );
  return (
    <form action={emitCode}>
      <h3>
        <label htmlFor="emitted-code">Code to emit</label>
      </h3>
      <div className="preview-row">
        <input id="emitted-code" name="code" required />
        <button>Emit code</button>
      </div>
      <p aria-live="polite">{message}</p>
    </form>
  );
}

function HapticList({ haptics }) {
  const events = useStoreValue(haptics.eventStore);
  return <p>{events.slice(-VISIBLE_HAPTIC_COUNT).join(', ') || 'None'}</p>;
}

function NotificationList({ notifications }) {
  const scheduled = useStoreValue(notifications.scheduledStore);
  if (scheduled.length === 0) {
    return <p>None</p>;
  }
  return (
    <ol>
      {scheduled.map(({ id, title, body, fireAt }) => (
        <li key={id}>
          {format(fireAt, 'EEE d MMM, HH:mm')} · {title}
          <p>{body}</p>
        </li>
      ))}
    </ol>
  );
}

export function SidePanel({ devApi, services }) {
  return (
    <aside className="preview-surface side-panel" aria-label="Preview tools">
      <h2>Preview tools</h2>
      <DemoDataForm devApi={devApi} />
      <CodeForm devApi={devApi} />
      <h3>Device access</h3>
      <PermissionControls devApi={devApi} permissions={services.permissions} />
      <h3>Clock</h3>
      <ClockControls devApi={devApi} clock={services.clock} />
      <h3>Haptic events, newest last</h3>
      <HapticList haptics={services.haptics} />
      <h3>Scheduled notifications</h3>
      <NotificationList notifications={services.notifications} />
    </aside>
  );
}
