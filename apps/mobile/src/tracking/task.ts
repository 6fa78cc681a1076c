// The entry file imports this, because the system may start the app for a task alone.
import { locator } from '../platform/location';
import { flush, record } from './sharing';

locator.defineTasks({ onLocations: record, onWake: flush });
