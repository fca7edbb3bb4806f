/** As on the phone, there is one switch, and the last call wins. */
export function createDisplay() {
  const display = {
    isKeptAwake: false,
    keepAwake(isWanted) {
      display.isKeptAwake = isWanted;
    },
  };
  return display;
}
