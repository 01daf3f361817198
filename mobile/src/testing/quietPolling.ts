// Screens read and poll by themselves, so they update outside act() by design.
const logError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...rest);
};
