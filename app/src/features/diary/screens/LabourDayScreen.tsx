import {
  dotted,
  formatDay,
  labourText,
  plantText,
  type Project,
} from '@site-records/domain';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Tractor from 'lucide-react-native/icons/tractor';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { NothingYet } from '../../../components/NothingYet';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { Waiting } from '../../../components/Waiting';
import { SignOutSheet } from '../../inductions';
import { FirmCard } from '../components/FirmCard';
import { RowSheet } from '../components/ResourceSheets';
import { forProject, type ProjectProps } from '../components/screenMakers';
import { useLabourDay, type LabourDayView } from '../hooks/useLabourDay';

function Sheets({ view, project }: { view: LabourDayView; project: Project }) {
  const { sheet, day } = view;
  const onClose = () => view.setSheet(null);
  if (!sheet || !day) {
    return null;
  }
  return sheet.is === 'signOut' ? (
    <SignOutSheet people={sheet.people} {...{ project, onClose }} />
  ) : (
    <RowSheet {...sheet} {...{ day, onClose }} />
  );
}

function LabourDay({ project, onBack }: ProjectProps) {
  const view = useLabourDay(project);
  const { labour, setSheet } = view;
  const adding = (is: 'crew' | 'plant') => (
    <Button
      kind="plain"
      icon={Plus}
      label={`Add ${is}`}
      className="flex-1"
      onPress={() => setSheet({ is })}
    />
  );
  return (
    <>
      <Screen
        title="Labour and plant"
        subtitle={dotted(
          formatDay(view.date, 'ddd D MMM'),
          !!labour?.firms.length && labourText(labour),
        )}
        onBack={onBack}
        actions={
          <IconButton
            icon={Share}
            label="Labour and plant report"
            onPress={view.openReport}
          />
        }
        bar={
          view.hasCome && (
            <View className="flex-row gap-2">
              {adding('crew')}
              {adding('plant')}
            </View>
          )
        }
      >
        {!labour && <Waiting read={view.read} />}
        {labour && labour.firms.length + labour.plant.length === 0 && (
          <NothingYet
            icon={HardHat}
            title="Nobody on site"
            advice="Firms appear as their people sign in. Add a crew that did not."
          />
        )}
        {labour?.firms.map(firm => (
          <FirmCard key={firm.key} firm={firm} open={setSheet} />
        ))}
        {!!labour?.plant.length && (
          <SectionLabel text="Plant" count={labour.plant.length} />
        )}
        {labour?.plant.map(item => (
          <RowCard
            key={item.id}
            icon={Tractor}
            tone="quiet"
            title={item.name}
            detail={plantText(item)}
            onPress={() => setSheet({ is: 'plant', id: item.id })}
          />
        ))}
        <View className="flex-row flex-wrap justify-center gap-x-6">
          <Button
            kind="link"
            label="Sign-in register"
            onPress={view.openRegister}
          />
          <Button
            kind="link"
            label="Merge spellings"
            onPress={view.openNames}
          />
        </View>
      </Screen>
      <Sheets view={view} project={project} />
    </>
  );
}

export const LabourDayScreen = forProject(LabourDay);
