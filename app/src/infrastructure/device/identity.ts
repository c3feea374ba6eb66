import {
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

export const deviceLabel = (): string =>
  `${getModel()}, ${getSystemName()} ${getSystemVersion()}, app ${getVersion()}`;

/** A phone is told its server at sign-in. */
export const fixedServerUrl: string | null = null;
