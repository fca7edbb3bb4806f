import {readDuePage} from '../../js/workbench/DueLists';

/** Every card of a due list, scrolled to its end. */
export async function listedCards(lab, list, likeness, rest) {
  const {items, next} = await lab.read((scope) => readDuePage(scope, {list, likeness}, rest));
  return next ? [...items, ...(await listedCards(lab, list, likeness, next))] : items;
}

export const listed = async (lab, list) => (await listedCards(lab, list)).flat();
