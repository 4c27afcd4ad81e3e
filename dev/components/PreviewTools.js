import { useWindowDimensions } from 'react-native';
import { NotificationBanner } from './NotificationBanner';
import { SidePanel } from './SidePanel';
import { SystemSettingsDialog } from './SystemSettingsDialog';

const MIN_DESKTOP_WIDTH = 960;

/** Everything on the page that is not the app. */
export function PreviewTools({ devApi, services }) {
  const { width } = useWindowDimensions();
  return (
    <>
      <NotificationBanner notifications={services.notifications} />
      <SystemSettingsDialog
        devApi={devApi}
        permissions={services.permissions}
      />
      {width >= MIN_DESKTOP_WIDTH && (
        <SidePanel devApi={devApi} services={services} />
      )}
    </>
  );
}
