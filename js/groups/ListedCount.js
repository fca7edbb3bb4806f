import {typesOf} from '../records/definitions/Definitions';
import {useLabState} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {GROUP} from './Groups';

async function countCopies({records}, of) {
  return (await records.count({of, withMasters: true})) - (await records.count({of, asListed: true}));
}

/** How many rows a category's list has, where a group's master stands for its copies. */
export function useListedCount(category) {
  const stored = useLabState((state) => state.counts[category] ?? 0);
  const hasGroups = useLabState((state) => state.counts[GROUP] > 0);
  const shared = hasGroups && category ? typesOf(category).flatMap((type) => (type.shared ? type.id : [])) : [];
  const copies = useLabQuery((lab) => (shared.length > 0 ? countCopies(lab, shared) : 0), shared);
  return stored - (copies ?? 0);
}
