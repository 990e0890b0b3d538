import { camera } from './camera';
import { datePicker } from './datePicker';
import { dialer } from './dialer';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { network } from './network';
import { photos } from './photos';
import { printing } from './printing';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/** The phone's services. The entry adds `crashReporter`, whose native module Expo Go lacks. */
export const phoneServices = {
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
