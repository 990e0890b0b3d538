import { Linking } from 'react-native';

import { dialer } from '../../device/dialer';

test('call opens a tel address without the formatting of the number', () => {
  dialer.call('+1 (202) 555-0101');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550101');
});
