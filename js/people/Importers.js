import {prepareEntries} from '../import/Entries';
import {withDevicesApart} from './TestMenu';

function roleFor(jobTitle) {
  if (/quality (manager|lead)/i.test(jobTitle)) {
    return 'quality_manager';
  }
  return !jobTitle || /technolog|technician|scientist/i.test(jobTitle) ? 'technologist' : 'other';
}

/** One cell can name all of a test's instruments: "CH-1; CH-2". */
async function prepareTests(scope, mapping, names) {
  const entriesOf = await prepareEntries(scope, mapping, names);
  return (row) => entriesOf(row).map((entry) => ({...entry, links: withDevicesApart(entry.links)}));
}

/** A staff list brings its people: each name that is new becomes an operator. */
export const peopleImporters = [
  {for: 'personnel.profile', columns: {person: {creates: ({jobTitle}) => ({role: roleFor(jobTitle)})}}},
  {for: 'test_menu', columns: {device: {multiple: true}}, prepare: prepareTests},
];
