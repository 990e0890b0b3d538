import { camera } from './camera';
import { datePicker } from './datePicker';
import { dialer } from './dialer';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { network } from './network';
import { photos } from './photos';
import { printing } from './printing';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

const haptics = { signalSuccess() {}, signalError() {}, signalSelection() {} };

/** Stand-ins for device/ in the browser preview. */
export const browserServices = {
  camera,
  datePicker,
  dialer,
  documentPicker,
  files,
  haptics,
  network,
  photos,
  printing,
  secureStorage,
  sharing,
};
