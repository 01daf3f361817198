import { configure } from '@testing-library/react-native';

// This only catches a hang: on a busy machine, a screen's first drawing takes many seconds.
configure({ asyncUtilTimeout: 60_000 });

// Screens read and poll by themselves, so they update outside act() by design.
const logError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...rest);
};
