// Expo comes first: it installs the URL that joi needs on Hermes.
import { registerRootComponent } from 'expo';
import './src/infrastructure/device/prepareRuntime';
import './global.css';
import { App } from './App';

registerRootComponent(App);
