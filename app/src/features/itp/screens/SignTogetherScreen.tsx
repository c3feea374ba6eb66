import {
  counted,
  dotted,
  photosOf,
  readingText,
  resultsByItem,
  standingSubmission,
} from '@site-records/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckField } from '../../../components/fields/CheckField';
import { ListScreen } from '../../../components/ListScreen';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { SignSheet } from '../../../components/media/SignSheet';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Words } from '../../../components/Words';
import { Tally } from '../components/Tally';
import { useSignTogether, type StageToSign } from '../hooks/useSignTogether';

type Review = ReturnType<typeof useSignTogether>;

/** Each item that has a reading or a note, in a line. */
function remarks({ stage, seen }: StageToSign): string[] {
  const results = resultsByItem(seen.results);
  return stage.items.flatMap(({ id, text, measurement }) => {
    const { reading = null, note } = results.get(id) ?? {};
    const said = dotted(
      reading !== null && readingText(reading, measurement?.unit ?? ''),
      note,
    );
    return said ? [`${text}: ${said}`] : [];
  });
}

function LotCard({ one, review }: { one: StageToSign; review: Review }) {
  const { itp, stage, seen } = one;
  const submission = standingSubmission(seen);
  const others = [
    ...(submission ? [`Checked by ${submission.signerName}`] : []),
    ...seen.countersignatures.map(({ party, name }) => `${party}: ${name}`),
  ];
  return (
    <Card testID={`lot ${itp.location}`} className="gap-2 px-4 pb-3 pt-1">
      <View className="flex-row items-center justify-between gap-3">
        <CheckField
          label={itp.location}
          value={review.chosen.includes(one)}
          onChange={on => review.tick(itp.id, on)}
        />
        <Button
          kind="link"
          label="Open"
          spoken={`Open ${itp.location}`}
          onPress={() => review.open(itp.id)}
        />
      </View>
      <Tally items={stage.items} results={seen.results} />
      {review.cautionsOn(one).map(label => (
        <View key={label} className="flex-row">
          <Pill tone="hold" label={label} />
        </View>
      ))}
      {[...remarks(one), ...others].map((line, place) => (
        <Words key={place} kind="small" ink="quiet">
          {line}
        </Words>
      ))}
      <PhotoStrip ids={seen.results.flatMap(photosOf)} />
    </Card>
  );
}

export function SignTogetherScreen() {
  const review = useSignTogether();
  const { read, chosen, signing } = review;
  const first = read.data?.[0];
  return (
    <>
      <ListScreen
        title="Review and sign"
        subtitle={first && dotted(first.itp.name, first.stage.title)}
        onBack={review.back}
        read={read}
        rows={read.data}
        keyOf={one => one.itp.id}
        renderRow={one => <LotCard one={one} review={review} />}
        empty={
          <NothingYet
            icon={ClipboardCheck}
            title="Nothing is ready to sign"
            advice="Finish this stage on each lot, and sign the stages that hold it up."
          />
        }
        bar={
          first && (
            <Button
              kind={chosen[0] ? 'main' : 'blocked'}
              icon={PenLine}
              label={
                chosen[0]
                  ? `Sign ${counted(chosen.length, 'stage')}`
                  : 'Tick the lots to sign'
              }
              onPress={review.askToSign}
            />
          )
        }
      >
        {review.refused.map(({ lot, why }, place) => (
          <Notice
            key={place}
            tone="fail"
            text={`${lot} was not signed. ${why}`}
          />
        ))}
      </ListScreen>
      {signing && (
        <SignSheet
          title={`Sign ${counted(signing.length, 'stage')}: ${signing[0]?.stage.title}`}
          consequence="Each is locked and sealed on its own, and cannot then be changed."
          timeZone={review.timeZone}
          onSign={signature => review.sign(signing, signature)}
          onClose={review.stopSigning}
        >
          <Words kind="small" ink="quiet">
            {signing.map(one => one.itp.location).join(', ')}
          </Words>
        </SignSheet>
      )}
    </>
  );
}
