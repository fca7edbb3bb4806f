import {sizeOf} from '../schedules/Bundles';
import {readSections} from '../sections/Sections';
import {unfitInUse} from '../standing/Feature';
import {groupBy} from '../utilities/Lists';
import {dueLists, readCards, readList} from './DueLists';
import {failuresIn, mayBeLifted, withFailuresFirst} from './Failures';
import {cardsOf, forCards, isDone, splitFor} from './Groups';

export const MOST_CARDS = {today: 5, overdue: 5, expiring: 4};

const forEachList = (valueOf) => Object.fromEntries(Object.keys(MOST_CARDS).map((list) => [list, valueOf(list)]));

/** Narrows the lists to the current operator's section, and adds what has failed `elsewhere`. */
async function inMySection(scope, lists) {
  const {all, mine, of, showsIn} = await readSections(scope);
  if (!mine) {
    return {...lists, elsewhere: []};
  }
  // A problem holds only as much of its records as was needed to judge them.
  const idOf = ({thing, record}) => (thing ?? record).id;
  const whole = await scope.records.link(await scope.records.getMany(lists.unfit.map(idOf), {withoutLinks: true}));
  const byId = new Map(whole.map((record) => [record.id, record]));
  const sectionOf = (one) => (one.task ? one.section : of(byId.get(idOf(one))));
  const own = (some) => some.filter((one) => showsIn(sectionOf(one), mine));
  const bySection = groupBy(failuresIn(lists), sectionOf);
  return {
    unfit: own(lists.unfit),
    ...forEachList((list) => own(lists[list])),
    elsewhere: all
      .filter(({id}) => id !== mine && bySection.has(id))
      .map((section) => ({...section, failures: bySection.get(section.id)})),
  };
}

function countsOf(items, groups) {
  const shown = new Set(groups.flat());
  const unshown = items.filter((item) => !shown.has(item));
  return {
    total: sizeOf(items),
    done: sizeOf(items.filter((item) => isDone(item) && !item.failure)),
    above: sizeOf(unshown.filter((item) => item.isAbove)),
    hasMore: unshown.some((item) => !item.isAbove),
  };
}

async function readBoards(scope) {
  const whole = {unfit: await unfitInUse(scope)};
  for (const [list, most] of Object.entries(MOST_CARDS)) {
    const items = await readList(scope, list, (bundle) => list !== 'expiring' && mayBeLifted(whole.unfit, bundle));
    whole[list] = dueLists[list].sorted(items.flatMap(splitFor(most)));
  }
  const mine = withFailuresFirst(await inMySection(scope, whole));
  const lists = {...mine, ...forEachList((list) => forCards(list, mine[list]))};
  const groups = forEachList((list) => cardsOf(lists[list], MOST_CARDS[list]));
  const cards = await readCards(scope, Object.values(groups).flat());
  return {
    ...lists,
    ...forEachList((list) => ({
      cards: groups[list].map((group) => cards.get(group)).filter(Boolean),
      ...countsOf(lists[list], groups[list]),
    })),
  };
}

/**
 * What the Workbench shows of the current operator's section: what is `unfit`, its `alarms`, and for each of `today`,
 * `overdue` and `expiring`, `{cards, total, done, above, hasMore}`. What has failed `elsewhere` is
 * `[{id, name, failures}]` by section, each failure a problem or a due item.
 */
export const loadWorkbench = (lab) => lab.read(readBoards);
