/* eslint-env serviceworker */
// Lets downloads pass the service worker by, in browsers that can. An export makes tens of thousands.
self.addEventListener('install', event => {
  event.addRoutes?.({
    condition: { urlPattern: '/blobs/*' },
    source: 'network',
  });
});
