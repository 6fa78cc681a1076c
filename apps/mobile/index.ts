import { registerRootComponent } from 'expo';
import { App } from './src/App';
// The system wakes the location task with no screen, so it is defined as the bundle loads.
import './src/tracking/task';

registerRootComponent(App);
