// Stands in for native modules, and for nothing else.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../infrastructure/di/appPlatform', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: size(844),
    measureFirstChildLayout: size(844),
    measureItemLayout: size(100),
  };
});

/** A pad on which one press draws a signature. */
jest.mock('react-native-signature-canvas', () => {
  const { useImperativeHandle } = require('react');
  const { Pressable } = require('react-native');
  const { SAMPLE_SIGNATURE } = require('./sampleSignature');
  return ({ ref, onEnd, onOK }) => {
    useImperativeHandle(ref, () => ({
      readSignature: () => onOK(SAMPLE_SIGNATURE),
    }));
    return <Pressable aria-label="Signature pad" onPress={onEnd} />;
  };
});

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: () => ({ hasFlash: true }),
  usePhotoOutput: () => ({}),
  isScannedCode: object => 'value' in object,
  useObjectOutput: ({ onObjectsScanned }) => ({
    onBarcodeScanned: codes =>
      onObjectsScanned(codes.map(({ rawValue }) => ({ value: rawValue }))),
  }),
}));

/** A test scans by calling `onBarcodeScanned` on the Camera's first output, on either platform. */
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));
