import { inductionType } from '@site-records/domain';
import HardHat from 'lucide-react-native/icons/hard-hat';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { Button, IconButton } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { QrCode } from '../../../components/media/QrCode';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { FoldedHistory } from '../../../components/records/RecordFooter';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import type { Site } from '../application/readInductions';
import { HandOverSheet } from '../components/HandOverSheet';
import { WithSite } from '../components/WithSite';
import { Wording } from '../components/Wording';
import { useInduction } from '../hooks/useInduction';

function SiteInduction({ site }: { site: Site }) {
  const { project, induction } = site;
  const view = useInduction(site);
  const { isAdmin, sheet, setSheet } = view;
  const frame = {
    title: 'Induction',
    subtitle: project.name,
    onBack: view.back,
  };
  if (!induction) {
    return (
      <Screen {...frame}>
        <NothingYet
          icon={HardHat}
          title="No induction yet"
          advice={`Workers read it, answer its questions and sign before they start. ${isAdmin ? "Write it to get the site's QR code." : 'Ask an admin to write it.'}`}
        >
          {isAdmin && <Button label="Write induction" onPress={view.edit} />}
        </NothingYet>
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      actions={
        isAdmin && <IconButton icon={Pencil} label="Edit" onPress={view.edit} />
      }
      bar={
        <Button
          label="Induct on this device"
          onPress={() => setSheet('guest')}
        />
      }
    >
      {project.status !== 'active' && (
        <Notice
          tone="hold"
          text="This code works only while the project is active."
        />
      )}
      <RowCard
        icon={IdCard}
        title="Passes"
        detail="Who is inducted, and what they signed"
        onPress={view.listPasses}
      />
      <Card className="gap-2 p-4">
        <QrCode text={view.link} label="Site QR code" />
        <Words kind="small" ink="quiet" className="text-center">
          {`Workers scan this with their phone's camera. Site code ${project.inductionCode}.`}
        </Words>
        {view.onlyOnThisComputer && (
          <Notice text="Phones cannot reach this address. Open the app at the server's public address for a code that they can use." />
        )}
        <Button
          kind="plain"
          icon={Printer}
          label="Poster"
          busy={view.poster.busy}
          onPress={view.poster.run}
        />
        {isAdmin && (
          <Button
            kind="link"
            label="Replace code"
            onPress={() => setSheet('replace')}
          />
        )}
      </Card>
      <ConflictNotice recordId={induction.id} />
      <SectionLabel text={`Version ${induction.version}`} />
      <Wording induction={induction} />
      <FoldedHistory type={inductionType} record={induction} />
      {sheet === 'guest' && (
        <HandOverSheet projectId={project.id} onClose={() => setSheet(null)} />
      )}
      {sheet === 'replace' && (
        <ConfirmSheet
          title="Replace the site's code?"
          consequence="Once this device has synced, printed posters and saved links stop working. Workers keep their passes."
          confirmLabel="Replace code"
          onConfirm={view.replaceCode}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export function InductionScreen() {
  return <WithSite>{site => <SiteInduction site={site} />}</WithSite>;
}
