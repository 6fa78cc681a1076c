// Gestures need no root in a browser, so their library can wait until a screen has any.
export { View as GestureRoot } from 'react-native';
