import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {LongBoard} from '../controls/LongBoard';
import {FieldsScreen} from '../form/FieldsScreen';
import {RecordCard} from '../form/RecordCard';
import {rowsInUse} from '../form/table/Entry';
import {tablesOf} from '../import/Tables';
import {translateDefinition} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {applies} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {mapProps} from '../shell/Parts';
import {useLab, useLabState, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {addMonths} from '../utilities/Dates';
import {DRAFT_FIELDS} from './Feature';
import {STUDY_TYPES} from './Studies';
import {StudyBoard} from './StudyBoard';

const USUAL_MONTHS = 6;

const readStudy = async (lab, id) => lab.studies.asItStands(await lab.records.get(id, {deleted: true}));

function AsItStands({record}) {
  const current = useLabQuery(readStudy, [record.id]);
  return current?.values.figures && <StudyBoard record={current} />;
}

AsItStands.readAhead = ({read}, {record}) => read(readStudy, [record.id]);

const WorkedOut = mapProps(AsItStands, ({record}) => record.values.figures && {record});

/** The rules see no table while one of its rows has a problem, so what they work out then would mislead. */
function WorkedOutSoFar({record, form}) {
  const {t} = useTranslation();
  const typed = form.getState().values;
  const unread = tablesOf(typeOf(record.type)).find(
    (table) => applies(table, record) && !record.values[table.key] && rowsInUse(table, typed[table.key]).length > 0,
  );
  return unread ? (
    <Banner tone="todo" message={t('studies.unread', {table: translateDefinition(unread.label)})} />
  ) : (
    <StudyBoard record={record} />
  );
}

const drawStudy = (record) => <RecordCard key={record.id} mixed record={record} />;

function OpenStudies() {
  const {t} = useTranslation();
  const open = useLabQuery((lab) => lab.studies.open(), []);
  return open?.length > 0 && <LongBoard title={t('studies.open')} items={open} drawItem={drawStudy} />;
}

function CompareLots({record}) {
  const {t} = useTranslation();
  const go = useGo();
  const {accepted, figures, acceptBasis = 'patient_comparison'} = record.values;
  return (
    accepted === 'pending' && (
      <Button
        kind="outlined"
        icon="chart-scatter-plot"
        label={t(figures ? 'studies.lot.more' : 'studies.lot.compare')}
        onPress={() => go.edit(record, {study: 'comparison', acceptBasis})}
      />
    )
  );
}

function DraftLink() {
  const {t} = useTranslation();
  return (
    useLabState((state) => state.counts.qc_series > 0) && (
      <LinkCard
        to="DraftUncertainty"
        icon="plus-minus"
        title={t('studies.draft.title')}
        subtitle={t('studies.draft.hint')}
      />
    )
  );
}

/** Route `DraftUncertainty`. */
function DraftScreen() {
  const {t} = useTranslation();
  const {studies} = useLab();
  const today = useToday();
  return (
    <FieldsScreen
      title={t('studies.draft.title')}
      fields={DRAFT_FIELDS}
      initialValues={{periodFrom: addMonths(today, -USUAL_MONTHS), periodTo: today}}
      onSave={studies.draftUncertainty}
    />
  );
}

export const studiesScreens = {
  editors: {DraftUncertainty: DraftScreen},
  parts: [
    {slot: 'record.top', for: 'reagent.lot', edits: true, Part: CompareLots},
    {slot: 'record.top', for: STUDY_TYPES, Part: WorkedOut},
    {slot: 'form.finding', for: STUDY_TYPES, Part: WorkedOutSoFar},
    {slot: 'list', for: 'method', edits: true, Part: DraftLink},
    {slot: 'workbench.boards', Part: OpenStudies},
  ],
};
