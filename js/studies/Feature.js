import {selectOutcomes} from '../qc/Review';
import {assayOf, sortSeries} from '../qc/Series';
import {typeOf, typesOf} from '../records/definitions/Definitions';
import {readFields} from '../records/definitions/FieldReaders';
import {isSignedOff} from '../records/definitions/SignOff';
import {stateOf, subjectOf} from '../records/definitions/Values';
import {setValues} from '../records/writing/Assess';
import {isSame} from '../records/writing/Changes';
import {readSections} from '../sections/Sections';
import {refuseProblems, RuleError} from '../utilities/Errors';
import {groupBy} from '../utilities/Lists';
import {studyRules, workOutAfresh} from './Rules';
import {STUDY_TYPES} from './Studies';

const UNCERTAINTY = 'method.uncertainty';
const OPEN_STATES = ['in_progress', 'pending'];

async function openStudies(scope) {
  const arms = typesOf(STUDY_TYPES).flatMap(({id, studies, states}) => {
    const state = states.find((one) => OPEN_STATES.includes(one.id)).id;
    return studies.of.map((study) => ({type: id, state, where: {study}}));
  });
  const open = await scope.records.find({arms});
  const sections = open.length > 0 && (await readSections(scope));
  return open.filter((study) => sections.shows(study, sections.mine));
}

// Names and their order may change while the results stay the same.
const qcBehind = ({controlLots = []}) => controlLots.map(({n, mean, sd}) => [n, mean, sd].join()).sort();

async function asItStands(scope, record) {
  const fresh = record.values.study === 'uncertainty' && (await workOutAfresh(scope, record));
  if (!fresh || isSame(qcBehind(fresh), qcBehind(record.values))) {
    return record;
  }
  const current = {...record, values: {...record.values}, hasNewQc: true};
  setValues(current, isSignedOff(record) ? {} : fresh);
  return current;
}

export const DRAFT_FIELDS = ['device', 'periodFrom', 'periodTo'].map((key) => ({
  ...typeOf(UNCERTAINTY).fieldsByKey[key],
  required: true,
}));

async function draftUncertainty(scope, typed) {
  const {values: choice, problems} = readFields(DRAFT_FIELDS, typed, scope);
  refuseProblems(problems);
  const {device, periodFrom: from, periodTo: to} = choice;
  const series = sortSeries(await scope.records.find({of: 'qc_series', linkedTo: device, withoutLinks: true}));
  const outcomes = await selectOutcomes(
    scope,
    series.map(({id}) => id),
    {from, to},
  );
  const assays = groupBy(
    series.filter(({id}) => outcomes.get(id)?.accepted.length > 0),
    assayOf,
  );
  const earlier = await scope.records.find({of: UNCERTAINTY, linkedTo: device, withoutLinks: true});
  const bySubject = groupBy(earlier, ({subject}) => subject);
  const inputs = [...assays.values()].flatMap(
    ([
      {
        values: {analyte, test},
      },
    ]) => {
      const [last] = bySubject.get(subjectOf(UNCERTAINTY, {analyte, device})) ?? [];
      const {calibratorStdUPct, allowedPct} = last?.values ?? {};
      const study = {...choice, study: 'uncertainty', outcome: 'in_progress'};
      return last && OPEN_STATES.includes(stateOf(last).id)
        ? []
        : {analyte, test, calibratorStdUPct, allowedPct, ...study};
    },
  );
  if (inputs.length === 0) {
    throw new RuleError(`studies.draft.${assays.size > 0 ? 'allOpen' : 'noResults'}`);
  }
  return scope.addMany(UNCERTAINTY, inputs);
}

export const studiesFeature = {
  rules: studyRules,
  services: {
    studies: (lab) => ({
      /** The unfinished studies of the section in view, newest first. */
      open: () => lab.read(openStudies),

      /** A study for showing. One that `hasNewQc` since it was saved is worked out again, unless it is signed. */
      asItStands: (record) => lab.read((scope) => asItStands(scope, record)),

      /** Starts an estimate for each analyte with accepted QC on a device in a period, unless one is open. */
      draftUncertainty: (choice) => lab.write((scope) => draftUncertainty(scope, choice)),
    }),
  },
};
