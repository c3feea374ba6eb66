import AppWindow from 'lucide-react-native/icons/app-window';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';
import { NothingYet } from '../components/NothingYet';

const LOCK = 'site-records';
const PATIENCE_MS = 700;

/** A browser's database needs a secure address, and can be open in only one tab. */
export function StorageGate({ children }: { children: ReactNode }) {
  const [turn, setTurn] = useState<'asking' | 'waiting' | 'ours'>('asking');

  useEffect(() => {
    if (window.isSecureContext) {
      const slow = setTimeout(() => setTurn('waiting'), PATIENCE_MS);
      void navigator.locks.request(LOCK, () => {
        clearTimeout(slow);
        setTurn('ours');
        // Held until the tab closes.
        return new Promise(() => {});
      });
    }
  }, []);

  if (!window.isSecureContext) {
    return (
      <NothingYet
        icon={Lock}
        title="This address is not secure"
        advice="A browser keeps records only for an https:// address, or for localhost. Ask whoever runs this server for its https:// address."
      />
    );
  }
  if (turn === 'waiting') {
    return (
      <NothingYet
        icon={AppWindow}
        title="Open in another tab"
        advice="Site Records works in one tab at a time. Close the other tab, and this one will carry on."
      />
    );
  }
  return turn === 'ours' ? children : null;
}
