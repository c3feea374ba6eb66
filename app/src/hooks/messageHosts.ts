import type FlashMessage from 'react-native-flash-message';
import type { MessageOptions } from 'react-native-flash-message';

const hosts: FlashMessage[] = [];
const showing = new Map<FlashMessage, MessageOptions>();

/** Shows it on the host that was mounted last, so that no sheet covers it. */
export function showOnTop(message: MessageOptions): void {
  const host = hosts.at(-1);
  if (host) {
    showing.set(host, message);
    host.showMessage({ ...message, onHide: () => showing.delete(host) });
  }
}

/** A ref for a place that shows messages. One that is showing as its sheet closes moves to what lies under it. */
export function hostMessages(host: FlashMessage) {
  hosts.push(host);
  return () => {
    hosts.splice(hosts.indexOf(host), 1);
    const unread = showing.get(host);
    showing.delete(host);
    if (unread) {
      showOnTop(unread);
    }
  };
}
