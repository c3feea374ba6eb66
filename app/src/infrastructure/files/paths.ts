export const pathOfUri = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOfPath = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;
