import {prepareEntries} from '../import/Entries';
import {withDevicesApart} from './TestMenu';

function roleFor(jobTitle) {
  if (/quality (manager|lead)/i.test(jobTitle)) {
    return 'quality_manager';
  }
  return !jobTitle || /technolog|technician|scientist/i.test(jobTitle) ? 'technologist' : 'other';
}

/** A line with only "Chemistry" or "Total: 25" on it is asked about, since an operator can never be deleted. */
function operatorFor({person, ...profile}) {
  const isDoubtful = Object.keys(profile).length === 0 && /^\S+$|^[^a-z]+$|:|^Total\b/.test(person);
  return isDoubtful ? undefined : {role: roleFor(profile.jobTitle)};
}

/** One cell can name all of a test's instruments: "CH-1; CH-2". */
async function prepareTests(scope, mapping, names) {
  const entriesOf = await prepareEntries(scope, mapping, names);
  return (row) => entriesOf(row).map((entry) => ({...entry, links: withDevicesApart(entry.links)}));
}

/** A staff list brings its people: each name that is new becomes an operator. */
export const peopleImporters = [
  {for: 'personnel.profile', columns: {person: {creates: operatorFor}}},
  {for: 'test_menu', columns: {device: {multiple: true}}, prepare: prepareTests},
];
