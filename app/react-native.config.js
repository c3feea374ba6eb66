module.exports = {
  dependencies: {
    // Autolinking looks for its class in its Gradle namespace, which is not where the class is.
    'react-native-pdf-thumbnail': {
      platforms: {
        android: {
          packageImportPath:
            'import org.songsterq.pdfthumbnail.PdfThumbnailPackage;',
        },
      },
    },
    // Its ML Kit does not link for the simulator, and iOS reads QR codes without it.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
