import { siteDateTime, spacedHash, type Seal } from '@site-records/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { Words } from '../Words';

function Fact({
  label,
  value,
  mono,
}: {
  label: string;
  value: string;
  mono?: boolean;
}) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <Words kind="caption" ink="quiet">
        {label}
      </Words>
      <Words kind={mono ? 'mono' : 'caption'} selectable className="shrink">
        {value}
      </Words>
    </View>
  );
}

interface Props {
  receivedAt: string;
  seal: Seal | undefined;
  timeZone: string;
}

export function SealFacts({ receivedAt, seal, timeZone }: Props) {
  const [whole, setWhole] = useState(false);
  const shown = (hash: string) =>
    whole ? spacedHash(hash) : `${hash.slice(0, 8)} … ${hash.slice(-4)}`;
  return (
    <View className={`gap-1 rounded-xl bg-muted p-3 ${seal ? 'pb-0' : ''}`}>
      <Fact
        label="Received by server"
        value={siteDateTime(receivedAt, timeZone)}
      />
      {seal && (
        <>
          <Fact label="Seal" value={`${seal.number} in this project`} />
          <Fact mono label="PDF SHA-256" value={shown(seal.sha256)} />
          <Fact mono label="Fingerprint" value={shown(seal.fingerprint)} />
          <Button
            kind="link"
            label={whole ? 'Shorten hashes' : 'Show whole hashes'}
            onPress={() => setWhole(!whole)}
          />
        </>
      )}
    </View>
  );
}
