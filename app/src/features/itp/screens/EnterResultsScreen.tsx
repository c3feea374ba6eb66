import { counted, dotted } from '@site-records/domain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Words } from '../../../components/Words';
import {
  ReportFields,
  SampleCard,
  SignResultsSheet,
} from '../components/ResultFields';
import { useEnterResults } from '../hooks/useEnterResults';

export function EnterResultsScreen() {
  const { entry, read, projectId, showAll, ...view } = useEnterResults();
  const rows = read.data;
  const any = !!rows?.some(one => one.stageSigned);
  return (
    <>
      <ListScreen
        title="Enter results"
        subtitle={view.projectName}
        onBack={view.back}
        read={read}
        rows={rows}
        keyOf={sample => sample.key}
        renderRow={(sample, at) => (
          <View className="gap-2">
            {sample.lot !== rows?.[at - 1]?.lot && (
              <Words
                role="heading"
                aria-level={2}
                kind="strong"
                className="pt-2"
              >
                {sample.lot}
              </Words>
            )}
            {sample.stageSigned ? (
              <SampleCard {...{ entry, projectId, sample }} />
            ) : (
              <RowCard
                title={dotted(sample.name, sample.sample)}
                detail="Its stage is not signed yet. Sign it first, or type the value there."
                onPress={() => view.openStage(sample)}
              />
            )}
          </View>
        )}
        empty={
          <NothingYet
            icon={FlaskConical}
            title="No results are awaited"
            advice="A result falls due when its stage is signed, or its row is added to a table."
          />
        }
        footer={
          showAll && (
            <Button kind="link" label="Show other lots" onPress={showAll} />
          )
        }
        bar={
          any && (
            <SubmitBar
              form={entry.form}
              label={
                entry.count > 0
                  ? `Sign ${counted(entry.count, 'result')}`
                  : 'Sign results'
              }
            />
          )
        }
      >
        {any && (
          <>
            <DraftNotice form={entry.form} />
            <ReportFields {...{ entry, projectId }} />
            <Words kind="small" ink="quiet">
              Fill in the values on this report. Those left blank stay awaited.
            </Words>
          </>
        )}
      </ListScreen>
      <SignResultsSheet {...{ entry, projectId }} />
    </>
  );
}
