import PdfThumbnail from 'react-native-pdf-thumbnail';

const QUALITY = 40;

/** A PDF's first page as a JPEG, at a URI that the storage can keep. */
export const drawFirstPage = async (uri: string): Promise<string> =>
  (await PdfThumbnail.generate(uri, 0, QUALITY)).uri;
