import { serverUrl } from '../../app.json';
import { appState } from './appState';
import { createBackgroundFetch } from './backgroundFetch';
import { createCalendar } from './calendar';
import { createBiometrics } from './biometrics';
import { clipboard } from './clipboard';
import DateTimePicker from './DateTimePicker';
import { device } from './device';
import { createDocumentPicker } from './documentPicker';
import { createFiles } from './files';
import { links } from './links';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPushGateway } from './pushGateway';
import { createPdfExport } from './pdfExport';
import PdfView from './PdfView';
import { secureStorage } from './secureStorage';
import { createServer } from './server';
import { share } from './share';
import { createSqlite } from './sqlite';

/** Returns the adapters through which the app reaches native modules. */
export const createNativePlatform = () => {
  const files = createFiles();
  return {
    appState,
    backgroundFetch: createBackgroundFetch(),
    calendar: createCalendar(),
    biometrics: createBiometrics(),
    clipboard,
    DateTimePicker,
    device,
    documentPicker: createDocumentPicker(files),
    files,
    links,
    network: createNetwork(),
    notifications: createNotifications(),
    pushGateway: createPushGateway(),
    pdfExport: createPdfExport(),
    PdfView,
    secureStorage,
    server: createServer(serverUrl),
    share,
    sqlite: createSqlite(files),
  };
};
