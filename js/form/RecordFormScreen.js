import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {useFeedback} from '../controls/Feedback';
import {formatInstant} from '../locale/Formats';
import {errorText, wording} from '../locale/Locale';
import {categoryOf, typeOf} from '../records/Definitions';
import {inputOf} from '../records/Values';
import {LabScreen} from '../shell/LabScreen';
import {useLab} from '../store/LabContext';
import {RecordForm} from './RecordForm';

async function startingValues(lab, {type, id}) {
  if (id) {
    return {...inputOf(await lab.records.requireEditable(id)), attachments: await lab.attachments.of(id), type};
  }
  return {...(await lab.records.defaults(type)), type: typeOf(type).id};
}

// A form that was opened from another of the same category, to create a link's target, keeps a draft of its own.
function draftKeyOf({key, params}, {routes}) {
  const {category} = typeOf(params.type);
  const isAlike = (other) => other.name === 'RecordForm' && typeOf(other.params.type).category === category;
  return params.id ?? `${category} ${routes.filter(isAlike).findIndex((other) => other.key === key)}`;
}

/** Route `RecordForm`: `{type, id, prefill}`. Offers an unsaved draft first, if there is one. */
export function RecordFormScreen({route, navigation}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();
  const [draftKey] = useState(() => draftKeyOf(route, navigation.getState()));
  const [{values, draft, restored, error}, setStart] = useState({});
  const title = wording(categoryOf(route.params.type).title);

  useEffect(() => {
    Promise.all([startingValues(lab, route.params), lab.drafts.get(draftKey)]).then(
      ([starting, kept]) => setStart({values: {...starting, ...route.params.prefill}, draft: kept}),
      (failure) => setStart({error: failure}),
    );
  }, [lab, route.params, draftKey]);

  if (!values) {
    return <LabScreen title={title}>{error && <Banner tone="problem" message={errorText(error)} />}</LabScreen>;
  }
  if (!draft) {
    return <RecordForm {...route.params} draftKey={draftKey} startingValues={values} restored={restored} />;
  }

  async function discard() {
    await attempt(() => lab.drafts.discard(draftKey));
    setStart({values});
  }

  return (
    <LabScreen
      title={title}
      footer={
        <>
          <Button kind="outlined" label={t('form.draft.discard')} onPress={discard} />
          <Button label={t('form.draft.restore')} onPress={() => setStart({values, restored: draft.values})} />
        </>
      }>
      <EmptyState
        icon="file-restore-outline"
        title={t('form.draft.title')}
        message={t('form.draft.message', {when: formatInstant(draft.savedAt)})}
      />
    </LabScreen>
  );
}
