/** `deliver({how, path, name, mime, bytes})` takes a file out of the app, and says whether it left. */
export function createSharer({files, deliver}) {
  const send = (how) => async (path, mime) => {
    if (!path.startsWith('cache/')) {
      throw new Error(`Only a file in cache/ can be shared: ${path}`);
    }
    return deliver({how, path, name: path.split('/').pop(), mime, bytes: await files.readAll(path)});
  };
  return {share: send('share'), save: send('save')};
}
