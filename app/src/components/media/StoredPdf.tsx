import { useState } from 'react';
import { View } from 'react-native';
import { useFileUri } from '../../hooks/useFile';
import { Waiting } from '../Waiting';
import { PdfPages } from './PdfPages';
import { TransferProgress } from './TransferProgress';

/** A PDF by file id, filling its parent. Once fetched, it opens offline. */
export function StoredPdf({ id }: { id: string }) {
  const file = useFileUri(id);
  const [error, setError] = useState<Error | null>(null);
  if (error) {
    return <Waiting read={{ error, refetch: () => setError(null) }} />;
  }
  return file.data ? (
    <View className="flex-1 bg-muted">
      <PdfPages uri={file.data} onError={setError} />
    </View>
  ) : (
    <>
      <Waiting read={file} />
      <TransferProgress fileId={id} verb="Downloading" />
    </>
  );
}
