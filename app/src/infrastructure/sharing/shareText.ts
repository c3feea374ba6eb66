import Share from 'react-native-share';
import type { Platform } from '../platform';

export const shareText: Platform['shareText'] = async message => {
  await Share.open({ message, failOnCancel: false });
  return 'offered';
};
