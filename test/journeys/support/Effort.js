// In the phone's own dialog: a folder and a file; or a folder, a long press, "Select all" and "Open".
const TAPS_TO_PICK = {one: 2, many: 4};

/** Gives `{taps, chooseFile}`, and from now on counts each tap on the page and in the file picker. */
export async function countTaps(page, phone) {
  const effort = {
    taps: 0,
    chooseFile(file, action) {
      effort.taps += TAPS_TO_PICK[Array.isArray(file) ? 'many' : 'one'];
      return phone.chooseFile(file, action);
    },
  };
  await page.exposeFunction('countTap', () => effort.taps++);
  await page.evaluate(() => window.addEventListener('pointerdown', () => window.countTap(), true));
  return effort;
}
