import {useEffect, useState} from 'react';
import {Banner} from '../controls/Banner';
import {errorText, translateDefinition} from '../locale/Locale';
import {categoryOf, typeOf} from '../records/definitions/Definitions';
import {inputOf} from '../records/definitions/Values';
import {LabScreen} from '../shell/LabScreen';
import {useLab} from '../store/LabContext';
import {DraftOffer} from './DraftOffer';
import {RecordForm} from './RecordForm';

async function startingValues(lab, {type, id}) {
  if (id) {
    return {...inputOf(await lab.records.requireEditable(id)), attachments: await lab.attachments.of(id), type};
  }
  return {...(await lab.records.defaults(type)), type: typeOf(type).id};
}

/** Route `RecordForm`: `{type, id, prefill, draftKey}`. */
export function RecordFormScreen({route}) {
  const lab = useLab();
  const [{values, error}, setStart] = useState({});
  const title = translateDefinition(categoryOf(route.params.type).title);

  useEffect(() => {
    startingValues(lab, route.params).then(
      (starting) => setStart({values: {...starting, ...route.params.prefill}}),
      (failure) => setStart({error: failure}),
    );
  }, [lab, route.params]);

  if (!values) {
    return <LabScreen title={title}>{error && <Banner tone="problem" message={errorText(error)} />}</LabScreen>;
  }
  return (
    <DraftOffer title={title}>
      {(draftKey, restored) => (
        <RecordForm {...route.params} draftKey={draftKey} startingValues={values} restored={restored} />
      )}
    </DraftOffer>
  );
}
