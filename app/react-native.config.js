module.exports = {
  dependencies: {
    // Its ML Kit does not link for the simulator, and iOS reads QR codes without it.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
