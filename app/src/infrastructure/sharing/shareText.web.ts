import type { Platform } from '../platform';

/** Most desktop browsers have no share sheet. */
export const shareText: Platform['shareText'] = async text => {
  await navigator.clipboard.writeText(text);
  return 'copied';
};
