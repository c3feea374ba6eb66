export { ShareItpButton } from './components/ShareItpButton';
