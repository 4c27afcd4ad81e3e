import CloseIcon from 'lucide-react-native/icons/x';
import { colors, sizes } from '../../src/theme';
import { useStoreValue } from '../utils/valueStore';
import './NotificationBanner.css';

/** The newest delivered notification; removing it reveals the previous one. */
export function NotificationBanner({ notifications }) {
  const notification = useStoreValue(notifications.deliveredStore).at(-1);
  if (!notification) {
    return null;
  }
  const { id, title, body } = notification;
  return (
    <section
      className="preview-surface notification-banner"
      aria-label="Notification"
      aria-live="polite"
    >
      <button onClick={() => notifications.pressNotification(id)}>
        <strong>{title}</strong>
        {body}
      </button>
      <button
        aria-label="Dismiss notification"
        onClick={() => notifications.dismissDeliveredNotification(id)}
      >
        <CloseIcon color={colors.secondaryText} size={sizes.icon} />
      </button>
    </section>
  );
}
