// The app's native adapters stay in place. Only the libraries beneath them are replaced.
jest.unmock('../../../app/src/infrastructure/di/appPlatform');

const mockDefault = value => ({ __esModule: true, default: value });

jest.mock('@dr.pogodin/react-native-fs', () =>
  Object.defineProperty(require('./files').reactNativeFs, '__esModule', {
    value: true,
  }),
);
jest.mock('react-native-blob-util', () =>
  mockDefault(require('./blobUtil').blobUtil),
);
jest.mock(
  '@react-native-documents/picker',
  () => require('./files').documentPicker,
);
jest.mock('react-native-zip-archive', () => require('./files').zipArchive);
jest.mock('react-native-share', () => mockDefault(require('./files').share));
jest.mock('react-native-image-picker', () => require('./pictures').imagePicker);
jest.mock(
  'expo-image-manipulator',
  () => require('./pictures').imageManipulator,
);
jest.mock('react-native-pdf-thumbnail', () =>
  mockDefault(require('./pictures').pdfThumbnail),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: () => ({ hasFlash: true }),
  ...require('./pictures').visionCamera,
}));
jest.mock(
  'react-native-vision-camera-barcode-scanner',
  () => require('./pictures').barcodeScanner,
);
jest.mock('expo-sqlite', () => require('./sqlite').sqlite);
jest.mock('expo', () => ({
  requireNativeModule: (name: string) =>
    ({ ForceToDisk: require('./disk').forceToDisk })[name],
}));
jest.mock('expo-keep-awake', () => require('./system').keepAwake);
jest.mock('expo-secure-store', () => require('./system').secureStore);
jest.mock('@react-native-community/netinfo', () =>
  mockDefault(require('./system').netInfo),
);
jest.mock('react-native-device-info', () => require('./system').deviceInfo);
jest.mock('react-native-permissions', () => ({
  ...require('react-native-permissions/mock'),
  ...require('./system').permissions,
}));
jest.unmock('react-native-signature-canvas');
jest.mock('react-native-webview', () => ({
  WebView: require('./views').SignaturePage,
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  ...mockDefault('DateTimePicker'),
  DateTimePickerAndroid: require('./datePicker').androidDatePicker,
}));
