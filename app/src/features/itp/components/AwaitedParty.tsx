import FileUp from 'lucide-react-native/icons/file-up';
import Hand from 'lucide-react-native/icons/hand';
import PenLine from 'lucide-react-native/icons/pen-line';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Words } from '../../../components/Words';
import type { OpenStageView } from '../hooks/useOpenStage';
import type { StageView } from '../hooks/useStage';
import { SignOffRow } from './SignOffRow';
import { AskParty } from './StageRequests';

interface Props {
  party: string;
  view: StageView;
  open: OpenStageView;
}

/** An outside party that a stage still needs, and the ways to get their signature. */
export function AwaitedParty({ party, view, open }: Props) {
  return (
    <SignOffRow
      testID={`countersigner ${party}`}
      icon={Hand}
      tone="hold"
      title={`${party} to ${view.stage.holdPoint ? 'release' : 'countersign'}`}
    >
      {open.showAwaited && (
        <Words role="alert" kind="label" ink="hold">
          Needs their signature or certificate
        </Words>
      )}
      <AskParty {...{ view, party }} label="Ask by link" />
      <View className="flex-row gap-2">
        <Button
          kind="plain"
          className="flex-1"
          icon={PenLine}
          label="Sign here"
          spoken={`${party}: sign here`}
          onPress={() => open.countersign(party)}
        />
        <Button
          kind="plain"
          className="flex-1"
          icon={FileUp}
          label="Certificate"
          spoken={`${party}: attach their certificate`}
          onPress={() => open.attachCertificate(party)}
        />
      </View>
    </SignOffRow>
  );
}
