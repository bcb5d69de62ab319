import { createAppState } from './appState';
import { createBackgroundFetch } from './backgroundFetch';
import { createCalendar } from './calendar';
import { createBiometrics } from './biometrics';
import CanvasPdfView from './CanvasPdfView';
import { createClipboard } from './clipboard';
import DateTimePicker from './DateTimePicker';
import { createDevice } from './device';
import { createDocumentPicker } from './documentPicker';
import { createFiles } from './files';
import { createLinks } from './links';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPushGateway } from './pushGateway';
import { createPdfExport } from './pdfExport';
import { createSecureStorage } from './secureStorage';
import { createServer } from './server';
import { createShare } from './share';
import { createSqlite } from './sqlite';
import { createMemoryStorage } from './storage';
import TextPdfView from './TextPdfView';

/**
 * Returns stand-ins for every adapter of src/platform, with test controls.
 * A second platform on the same `storage` is a relaunch on the same device.
 *
 * @param {object} options
 * @param {object} options.server `{baseUrl, httpAdapter, openSocket}`
 * @param {Storage} [options.storage] the Web Storage interface
 * @param {object} [options.device] `{timeZone, languageTags, is24Hour}`
 * @param {boolean} [options.isConnected]
 * @param {object} [options.sqlJsOptions] `{locateFile}`, in a browser
 */
export const createStandInPlatform = ({
  server: remoteServer,
  storage = createMemoryStorage(),
  device: deviceSettings,
  isConnected = true,
  sqlJsOptions,
} = {}) => {
  const network = createNetwork({ isConnected });
  const server = createServer({ remoteServer, network });
  const files = createFiles({ storage, server });
  return {
    appState: createAppState(),
    backgroundFetch: createBackgroundFetch(),
    calendar: createCalendar({ storage }),
    biometrics: createBiometrics({ storage }),
    clipboard: createClipboard(),
    DateTimePicker,
    device: createDevice(deviceSettings),
    documentPicker: createDocumentPicker({ files }),
    files,
    links: createLinks(),
    network,
    notifications: createNotifications({ storage }),
    pushGateway: createPushGateway(),
    pdfExport: createPdfExport({ files }),
    PdfView: globalThis.document ? CanvasPdfView : TextPdfView,
    secureStorage: createSecureStorage({ storage }),
    server,
    share: createShare({ files }),
    sqlite: createSqlite({ storage, sqlJsOptions }),
  };
};
