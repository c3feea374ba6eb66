import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { Screen } from '../../../components/Screen';
import { WaitingScreen } from '../../../components/Waiting';
import { useDelivery } from '../hooks/useDelivery';

export function DeliveryScreen() {
  const { read, received, loggedBy, back } = useDelivery();
  if (!read.data) {
    return <WaitingScreen title="Delivery" read={read} onBack={back} />;
  }
  const { supplier, items, docketPhotoId } = read.data;
  return (
    <Screen title={supplier} subtitle="Delivery" onBack={back}>
      <Card>
        <Detail label="Items" value={items} />
        <Detail label="Received" value={received} />
        <Detail label="Logged by" value={loggedBy} />
        <PhotoStrip ids={docketPhotoId ? [docketPhotoId] : []} />
      </Card>
    </Screen>
  );
}
