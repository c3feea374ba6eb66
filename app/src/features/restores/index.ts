import type { Feature } from '../../navigation/feature';
import { TeamCheck } from './components/TeamCheck';

export { TeamCheck };

export const restoresFeature: Feature = { screens: [], homeCards: [TeamCheck] };
