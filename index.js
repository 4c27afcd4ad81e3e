import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { appState } from './src/device/appState';
import { clock } from './src/device/clock';
import { openDatabase } from './src/device/database';
import { databaseFiles } from './src/device/databaseFiles';
import { DateTimePicker } from './src/device/DateTimePicker';
import { filePicker } from './src/device/filePicker';
import { files } from './src/device/files';
import { haptics } from './src/device/haptics';
import { location } from './src/device/location';
import { logger } from './src/device/logger';
import { registerNotificationHandlers } from './src/device/notificationPresses';
import { notifications } from './src/device/notifications';
import { pdf } from './src/device/pdf';
import { permissions } from './src/device/permissions';
import { Scanner } from './src/device/Scanner';
import { settingsStorage } from './src/device/settingsStorage';
import { share } from './src/device/share';
import { SignaturePad } from './src/device/SignaturePad';

const services = {
  openDatabase,
  databaseFiles,
  settingsStorage,
  clock,
  appState,
  permissions,
  location,
  notifications,
  haptics,
  files,
  filePicker,
  share,
  pdf,
  logger,
  Scanner,
  SignaturePad,
  DateTimePicker,
};

function PhoneApp() {
  return <App services={services} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => PhoneApp);
