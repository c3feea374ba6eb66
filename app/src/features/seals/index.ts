export { ShareItpButton } from './components/ShareItpButton';
export { useShareItp } from './hooks/useShareItp';
