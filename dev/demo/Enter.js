/** Adds some `[type, input]` to the story in one write. */
export async function enter({lab}, entries) {
  if (entries.length > 0) {
    await lab.write(async (scope) => {
      for (const [type, input] of entries) {
        await scope.add(type, input);
      }
    });
  }
}
