import { Linking } from 'react-native';

export const dialer = {
  call: (phone) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
};
