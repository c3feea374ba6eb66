import { Button } from '../../../components/Button';
import { QrScanner } from '../../../components/media/QrScanner';
import { Screen } from '../../../components/Screen';
import { Words } from '../../../components/Words';
import type { Site } from '../application/readInductions';
import { HandOverSheet } from '../components/HandOverSheet';
import { PassEntry } from '../components/PassEntry';
import { PassSheet } from '../components/PassSheet';
import { WithSite } from '../components/WithSite';
import { useScan } from '../hooks/useScan';

function Scan({ site: { project, induction } }: { site: Site }) {
  const {
    reader,
    cameraOn,
    scanned,
    guest,
    induct,
    cancelGuest,
    findPass,
    back,
  } = useScan(project);
  return (
    <Screen
      title="Scan pass"
      subtitle={project.name}
      onBack={back}
      bar={
        induction && (
          <Button
            kind="plain"
            label="No pass? Induct on this device"
            onPress={induct}
          />
        )
      }
    >
      {cameraOn && <QrScanner onScan={scanned} />}
      <PassEntry reader={reader} />
      {!!reader.entry.error && (
        <Words kind="small" ink="quiet">
          A pass works only on its own site. One from another phone is known
          here once this device has synced.
        </Words>
      )}
      <Button
        kind="link"
        label="Lost pass? Find it by name"
        onPress={findPass}
      />
      {reader.shown && <PassSheet {...reader.shown} onRenew={induct} />}
      {guest && (
        <HandOverSheet
          projectId={project.id}
          {...guest}
          onClose={cancelGuest}
        />
      )}
    </Screen>
  );
}

export function ScanScreen() {
  return <WithSite>{site => <Scan site={site} />}</WithSite>;
}
