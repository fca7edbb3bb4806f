import {typesOf} from '../records/definitions/Definitions';
import {useLabState} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {GROUP} from './Groups';

async function countCopies({records}, of) {
  return (await records.count({of, withMasters: true})) - (await records.count({of, asListed: true}));
}

/** How many rows a category's list has, where a group's master stands for its copies. */
export function useListedCount(category) {
  const stored = useLabState((state) => state.counts[category] ?? 0);
  const hasGroups = useLabState((state) => state.counts[GROUP] > 0);
  const shared = hasGroups && category ? typesOf(category).flatMap((type) => (type.shared ? type.id : [])) : [];
  const copies = useSteadyLabQuery((lab) => countCopies(lab, shared), shared, shared.length === 0);
  return shared.length > 0 ? stored - (copies ?? 0) : stored;
}
