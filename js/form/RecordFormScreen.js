import {useEffect, useState} from 'react';
import {Banner} from '../controls/Banner';
import {errorText, translateDefinition} from '../locale/Locale';
import {categoryOf} from '../records/definitions/Definitions';
import {LabScreen} from '../shell/LabScreen';
import {useLab} from '../store/LabContext';
import {DraftOffer} from './DraftOffer';
import {RecordForm} from './RecordForm';
import {startOfForm} from './StartingValues';

/** Route `RecordForm`: `{type, id, prefill, draftKey}`. */
export function RecordFormScreen({route}) {
  const lab = useLab();
  const [{values, inherited, error}, setStart] = useState({});
  const title = translateDefinition(categoryOf(route.params.type).title);

  useEffect(() => {
    startOfForm(lab, route.params).then(setStart, (failure) => setStart({error: failure}));
  }, [lab, route.params]);

  if (!values) {
    return <LabScreen title={title}>{error && <Banner tone="problem" message={errorText(error)} />}</LabScreen>;
  }
  return (
    <DraftOffer title={title}>
      {(draftKey, restored) => (
        <RecordForm {...route.params} {...{draftKey, restored, inherited}} startingValues={values} />
      )}
    </DraftOffer>
  );
}
