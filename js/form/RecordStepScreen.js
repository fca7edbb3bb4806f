import {typeOf} from '../records/definitions/Definitions';
import {isRequired} from '../records/definitions/Values';
import {LabScreen} from '../shell/LabScreen';
import {useLab, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {useEditQuestion} from './EditQuestion';
import {FieldsScreen} from './FieldsScreen';

/** Edits only the few `keys` that one step in a record's life changes. They start from `valuesOn(today)`. */
export function RecordStepScreen({id, step: {keys, valuesOn}, titleOf}) {
  const {records} = useLab();
  const {askAbout, sheet} = useEditQuestion();
  const today = useToday();
  const record = useLabQuery((lab) => lab.records.get(id), [id]);
  if (!record) {
    return <LabScreen />;
  }
  const values = {...record.values, ...valuesOn(today)};
  const fields = keys.map((key) => typeOf(record.type).fieldsByKey[key]);
  return (
    <>
      <FieldsScreen
        type={record.type}
        title={titleOf(values)}
        fields={fields.map((field) => ({...field, required: isRequired(field, {values})}))}
        initialValues={Object.fromEntries(keys.map((key) => [key, values[key] ?? null]))}
        onSave={async (changes) => records.update(id, changes, {...(await askAbout(id, changes))})}
      />
      {sheet}
    </>
  );
}
