import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useLeftWork, type LeftWorkOwner } from '../hooks/useLeftWork';

export function LeftWork(owner: LeftWorkOwner) {
  const { accounts, share } = useLeftWork(owner);
  return accounts.map(account => (
    <Notice
      key={account.memberId}
      tone="hold"
      text="This device holds unsent work for a company that you are no longer in."
    >
      <Button
        kind="link"
        label="Share"
        spoken="Share unsent work"
        busy={share.busy}
        onPress={() => share.run(account)}
      />
    </Notice>
  ));
}
