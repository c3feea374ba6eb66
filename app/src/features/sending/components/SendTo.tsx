import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckField } from '../../../components/fields/CheckField';
import { TextField } from '../../../components/fields/TextField';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Addressees } from '../hooks/useAddressees';

interface Props {
  to: Addressees;
  /** Offers fields for someone who is not one of the project's recipients. */
  anyone?: boolean;
  children?: ReactNode;
}

export function SendTo({ to, anyone, children }: Props) {
  const { other, setOther } = to;
  return (
    <>
      <SectionLabel text="Send to" />
      <Card className="gap-1 px-4 py-2">
        {other && (
          <View className="gap-3 py-2">
            <TextField
              label="Their name"
              autoCapitalize="words"
              value={other.name}
              onChange={name => setOther({ ...other, name })}
            />
            <TextField
              label="Their email"
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              value={other.email}
              onChange={email => setOther({ ...other, email })}
            />
          </View>
        )}
        {to.recipients.map(({ id, name, email }) => (
          <CheckField
            key={id}
            label={name}
            hint={email}
            value={to.isTicked(id)}
            onChange={() => to.toggle(id)}
          />
        ))}
        {anyone && !other && (
          <Button
            kind="link"
            label="Add an address"
            onPress={() => setOther({ name: '', email: '' })}
            className="self-start"
          />
        )}
        {children}
      </Card>
    </>
  );
}
