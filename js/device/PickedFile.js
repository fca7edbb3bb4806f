import {crypto} from './Crypto';
import {locate, locationOf} from './Paths';
import {moveInto, sizeAt} from './Storage';

export const extensionOf = (name) => /\.([a-z0-9]{1,16})$/.exec(name.toLowerCase())?.[1] ?? 'bin';

/** Takes over the temporary file that a picker made. */
export async function keepPicked(fileUri, {name, mime}) {
  const path = `cache/picked/${crypto.randomId()}.${extensionOf(name)}`;
  await moveInto(path, locationOf(fileUri));
  return {path, name, mime, size: await sizeAt(locate(path))};
}
