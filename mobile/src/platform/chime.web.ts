/** Resolves to whether it could be played: a browser refuses until the user has touched the page. */
export function playChime(): Promise<boolean> {
  return new Audio(require('../../assets/chime.wav')).play().then(
    () => true,
    () => false,
  );
}
