import {
  dotted,
  formatDay,
  isListedProject,
  projectType,
  RESTORE_DAYS,
} from '@site-records/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { FoldedHistory } from '../../../components/records/RecordFooter';
import { Screen } from '../../../components/Screen';
import { WaitingScreen } from '../../../components/Waiting';
import { useGo } from '../../../navigation/useGo';
import { DeleteProjectSheet } from '../components/DeleteProjectSheet';
import { EditProjectSheet } from '../components/EditProjectSheet';
import { ProjectStanding } from '../components/ProjectStanding';
import { zoneInWords } from '../components/TimeZoneField';
import { useProjectSettings } from '../hooks/useProjectSettings';

const TITLE = 'Project settings';

export function ProjectSettingsScreen() {
  const view = useProjectSettings();
  const go = useGo();
  const { isAdmin, sheet, setSheet, back } = view;
  const project = view.project.data;
  if (!project) {
    return <WaitingScreen title={TITLE} read={view.project} onBack={back} />;
  }
  const { status, startDate } = project;
  const managed = isAdmin && isListedProject(project);
  const close = () => setSheet(null);
  return (
    <Screen
      title={TITLE}
      subtitle={project.name}
      onBack={back}
      bar={
        isAdmin &&
        status === 'deleted' && (
          <Button icon={Undo} label="Restore project" onPress={view.restore} />
        )
      }
    >
      <ProjectStanding project={project} />
      <ConflictNotice recordId={project.id} />
      {managed && (
        <RowCard
          icon={Pencil}
          title="Edit details"
          detail={dotted(
            startDate && `From ${formatDay(startDate)}`,
            zoneInWords(project.timeZone),
          )}
          onPress={() => setSheet('edit')}
        />
      )}
      {managed && (
        <>
          <RowCard
            icon={Mail}
            title="Recipients"
            detail="Who is sent signed days, notices and claims"
            onPress={() => go.to('Recipients', { projectId: project.id })}
          />
          <RowCard
            icon={CalendarClock}
            title="Hours and contract"
            detail="Working days, days off, and the periods for notice and claim"
            onPress={() => go.to('Contract', { projectId: project.id })}
          />
        </>
      )}
      {status !== 'erased' && (
        <RowCard
          icon={FileArchive}
          title="Export"
          detail="Every record, photo and sealed PDF in one ZIP"
          onPress={view.exportIt}
        />
      )}
      {managed && status === 'active' && (
        <RowCard
          icon={Archive}
          title="Archive project"
          detail="Moves it out of the active list. Everything is kept."
          onPress={view.archive}
        />
      )}
      {managed && status === 'archived' && (
        <RowCard
          icon={ArchiveRestore}
          title="Unarchive project"
          detail="Puts it back among the active projects"
          onPress={view.unarchive}
        />
      )}
      {managed && (
        <RowCard
          icon={Trash}
          tone="fail"
          title="Delete project"
          detail={`Erases it after ${RESTORE_DAYS} days`}
          onPress={() => setSheet('delete')}
        />
      )}
      <FoldedHistory type={projectType} record={project} />
      {sheet === 'edit' && (
        <EditProjectSheet project={project} onClose={close} />
      )}
      {sheet === 'delete' && (
        <DeleteProjectSheet
          project={project}
          onExport={view.exportIt}
          onDeleted={view.leave}
          onClose={close}
        />
      )}
    </Screen>
  );
}
