import { clearOldArchives } from '../archive/archiveFolder.web';

// The service worker lets the app reload with no connection. It exists only in a built app.
if (!__DEV__ && window.isSecureContext) {
  navigator.serviceWorker.register('/sw.js').catch(console.warn);
  clearOldArchives().catch(console.warn);
}
