import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfPagesProps } from './mediaProps';

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
});

export function PdfPages({ uri, onError }: PdfPagesProps) {
  return (
    <Pdf
      source={{ uri }}
      maxScale={12}
      trustAllCerts={false}
      onError={() => onError(new Error('This PDF could not be read.'))}
      style={styles.fill}
    />
  );
}
