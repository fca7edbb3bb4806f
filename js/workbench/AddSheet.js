import {useTranslation} from 'react-i18next';
import {PickerSheet} from '../controls/PickerSheet';
import {wording} from '../locale/Locale';
import {categoryOf, typesOf} from '../records/Definitions';
import {useGo} from '../shell/Go';
import {distinct} from '../utilities/Lists';

// What the bench logs without having been asked comes first.
const USUAL = [
  'critical_value',
  'specimen_nc',
  'equipment_event.fault',
  'nonconformity',
  'reagent.lot',
  'work_log',
  'handover',
];

function optionOf({id, noun, kind}) {
  return {value: id, label: wording(noun), detail: kind && wording(categoryOf(id).title)};
}

/** Every kind of record, two taps from the Workbench. */
export function AddSheet({onClose}) {
  const {t} = useTranslation();
  const go = useGo();
  const options = distinct(typesOf([...USUAL, 'any'])).map(optionOf);
  return <PickerSheet visible title={t('workbench.add')} options={options} onChange={go.add} onClose={onClose} />;
}
