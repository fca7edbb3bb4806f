import {translateDefinition} from '../locale/Locale';
import {categoryOf, typeOf} from '../records/definitions/Definitions';
import {LabScreen} from '../shell/LabScreen';
import {useLabQuery, useLabQueryUntil} from '../store/LabQuery';
import {Cover} from './Cover';
import {DraftOffer} from './DraftOffer';
import {FormWait} from './FormWait';
import {RecordForm} from './RecordForm';
import {startOfForm} from './StartingValues';

const readStart = (lab, params) => startOfForm(lab, params).catch((error) => ({error}));

function StartedForm({route, title}) {
  const {values, inherited, error} = useLabQueryUntil((start) => start.values, readStart, [route.params]) ?? {};
  if (!values) {
    return <FormWait title={title} error={error} />;
  }
  return (
    <DraftOffer title={title}>
      {(draftKey, restored, wasPicking) => (
        <RecordForm {...route.params} {...{draftKey, restored, wasPicking, inherited}} startingValues={values} />
      )}
    </DraftOffer>
  );
}

// The operator can change while the form is open.
function PrivateEdit({route, title}) {
  const {id} = route.params;
  const record = useLabQuery((lab) => lab.records.get(id, {deleted: true, withoutLinks: true}), [id]);
  return record && !record.withheld ? (
    <StartedForm route={route} title={title} />
  ) : (
    <LabScreen title={title}>{record && <Cover onShow={(privacy) => privacy.show(id)} />}</LabScreen>
  );
}

/** Route `RecordForm`: `{type, id, prefill, draftKey}`. */
export function RecordFormScreen({route}) {
  const {type, id} = route.params;
  const Form = id && typeOf(type).private ? PrivateEdit : StartedForm;
  return <Form route={route} title={translateDefinition(categoryOf(type).title)} />;
}

RecordFormScreen.readAhead = async (reader, params) => {
  const {values} = await reader.read(readStart, [params]);
  if (values) {
    await DraftOffer.readAhead(reader, {name: 'RecordForm', params});
    await RecordForm.readAhead(reader, {id: params.id, startingValues: values});
  }
};
