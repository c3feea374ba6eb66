import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Card } from '../../../components/Card';
import { QrCode } from '../../../components/media/QrCode';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Words } from '../../../components/Words';
import { useConnectPhone } from '../hooks/useConnectPhone';

export function ConnectPhoneScreen() {
  const { serverUrl, address, outOfReach, back } = useConnectPhone();
  return (
    <Screen title="Connect a phone" onBack={back}>
      {outOfReach && (
        <Notice
          tone="hold"
          icon={TriangleAlert}
          text="This address works only on this computer. Open Site Records at the server's public address, and show the code from there."
        />
      )}
      <Words>
        Open Site Records on the phone, and tap Scan QR code. Each person then
        signs in with their own email.
      </Words>
      <Card>
        <QrCode text={serverUrl} label="QR code of the server's address" />
        <Words selectable kind="strong" className="text-center">
          {address}
        </Words>
      </Card>
    </Screen>
  );
}
