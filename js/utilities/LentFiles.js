import {strFromU8, strToU8} from 'fflate';
import {MINUTE_MS} from './Dates';

// Another app reads a shared or viewed file where it lies, and never says when it has finished. Android may restart
// Clausebook meanwhile, so each such file has a slip here, named for the time and holding its path.
const SLIPS = 'cache/lent';
const LOAN_MS = 24 * 60 * MINUTE_MS;
const LONGEST_PATH = 1024;

/** Keeps a file in cache/ through the launches of the next day. On a full phone it is lent all the same. */
export const lend = ({clock, crypto, files}, path) =>
  Promise.allSettled([files.append(`${SLIPS}/${clock.now().getTime()} ${crypto.randomId()}`, strToU8(path))]);

async function pathsOnLoan({clock, files}) {
  const paths = [];
  for (const name of await files.list(SLIPS)) {
    const slip = `${SLIPS}/${name}`;
    if (Math.abs(clock.now() - parseInt(name, 10)) < LOAN_MS) {
      paths.push(slip, strFromU8(await files.read(slip, 0, LONGEST_PATH)));
    }
  }
  return paths;
}

async function removeAllBut(files, path, kept) {
  if (kept.some((one) => one.startsWith(`${path}/`))) {
    for (const name of await files.list(path)) {
      await removeAllBut(files, `${path}/${name}`, kept);
    }
  } else if (!kept.includes(path)) {
    await files.remove(path);
  }
}

/** Empties cache/ of all that no other app may be reading. */
export async function sweepCache(device) {
  // Named, since the pickers' own copies go with it even when it is not there.
  await device.files.remove('cache/picked');
  await removeAllBut(device.files, 'cache', await pathsOnLoan(device));
}
