import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { QrScanner } from '../../../components/media/QrScanner';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import type { useEmailStep } from '../hooks/useEmailStep';

/** The server's address, typed or scanned. */
export function ServerField(step: ReturnType<typeof useEmailStep>) {
  return (
    <>
      <FormField
        form={step.form}
        name="server"
        hint="Such as records.example.com"
        input={{ inputMode: 'url', autoCapitalize: 'none', autoCorrect: false }}
      />
      <Button
        kind="plain"
        icon={ScanQrCode}
        label="Scan QR code"
        className="mb-3"
        onPress={() => step.setScanning(true)}
      />
      {step.scanning && (
        <Sheet title="Scan QR code" onClose={() => step.setScanning(false)}>
          <QrScanner onScan={step.scanned} />
          <Words kind="small" ink="quiet">
            Anyone who is signed in can show the code, under Account, then
            Connect a phone. A site’s induction poster works too.
          </Words>
        </Sheet>
      )}
    </>
  );
}
