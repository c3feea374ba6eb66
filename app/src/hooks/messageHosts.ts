import { useLayoutEffect, useSyncExternalStore } from 'react';
import type FlashMessage from 'react-native-flash-message';

/** News is what the user did not bring about. */
const SHOWN_MS = { done: 2500, news: 7000, error: 7000 };

export type MessageKind = keyof typeof SHOWN_MS;

/** The places that show messages, each in the order that they appeared. Sheets cover screens. */
const hosts = { screen: [] as FlashMessage[], sheet: [] as FlashMessage[] };

export type Layer = keyof typeof hosts;

let current: { text: string; kind: MessageKind; until: number } | null = null;
let shownOn: FlashMessage | undefined;

let outsiders = 0;
const handOverListeners = new Set<() => void>();
const waitingNews = new Set<string>();

const unread = () => (current && current.until > Date.now() ? current : null);

function draw() {
  const message = unread();
  const top = message ? (hosts.sheet.at(-1) ?? hosts.screen.at(-1)) : undefined;
  if (shownOn !== top) {
    shownOn?.hideMessage();
  }
  shownOn = top;
  if (message) {
    top?.showMessage({
      message: message.text,
      type: message.kind === 'error' ? 'danger' : 'default',
      duration: Math.max(1, message.until - Date.now()),
    });
  }
}

export function showMessage(text: string, kind: MessageKind): void {
  if (kind === 'news' && outsiders > 0) {
    waitingNews.add(text);
  } else {
    current = { text, kind, until: Date.now() + SHOWN_MS[kind] };
    draw();
  }
}

export function dismissMessage(): void {
  current = null;
  draw();
}

/** An error is about the screen that it arose on. */
export function dismissError(): void {
  if (current?.kind === 'error') {
    dismissMessage();
  }
}

/** Adds a place that shows messages, and returns what takes it away. A message moves to whichever is on top. */
export function hostMessages(host: FlashMessage, layer: Layer) {
  hosts[layer].push(host);
  draw();
  return () => {
    hosts[layer].splice(hosts[layer].indexOf(host), 1);
    draw();
  };
}

function countOutsiders(change: number) {
  outsiders += change;
  handOverListeners.forEach(listener => listener());
}

function onHandOver(listener: () => void) {
  handOverListeners.add(listener);
  return () => void handOverListeners.delete(listener);
}

export const useHandedOver = () =>
  useSyncExternalStore(onHandOver, () => outsiders > 0);

/** For a screen that is handed to someone else. The member's news, and a wide window's other panes, wait until they have the device back. */
export function useNewsWaits(): void {
  useLayoutEffect(() => {
    const showing = unread();
    countOutsiders(1);
    dismissMessage();
    if (showing?.kind === 'news') {
      waitingNews.add(showing.text);
    }
    return () => {
      countOutsiders(-1);
      if (outsiders === 0 && waitingNews.size > 0) {
        showMessage([...waitingNews].join('\n'), 'news');
        waitingNews.clear();
      }
    };
  }, []);
}
