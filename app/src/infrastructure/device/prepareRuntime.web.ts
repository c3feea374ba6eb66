import { clearOldArchives } from '../archive/archiveFolder.web';
import { tabThroughRows } from './tabThroughRows.web';

// The service worker lets the app reload with no connection. It exists only in a built app.
if (!__DEV__ && window.isSecureContext) {
  navigator.serviceWorker.register('/sw.js').catch(console.warn);
  clearOldArchives().catch(console.warn);
}

// React Native Web presses only buttons with the space bar.
document.addEventListener('keydown', event => {
  const { key, repeat, target } = event;
  if (
    key === ' ' &&
    target instanceof HTMLElement &&
    target.matches('[role=radio], [role=checkbox], [role=tab]')
  ) {
    event.preventDefault();
    if (!repeat) {
      target.click();
    }
  }
});

document.addEventListener('keydown', tabThroughRows, { capture: true });
