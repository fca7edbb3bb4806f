import {useTranslation} from 'react-i18next';
import {ItemCard} from '../controls/ItemCard';
import {formatDay} from '../locale/Formats';
import {translateDefinition} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {useToday} from '../store/LabContext';

const iconOf = (field) => typeOf(field === 'nextCalib' ? 'calibration' : 'maintenance').icon;

/** An ItemCard that glows once its day has come. */
export function DueCard({day, ...item}) {
  const {t} = useTranslation();
  const today = useToday();
  const tone = day < today ? 'problem' : 'todo';
  return <ItemCard {...item} {...(day <= today && {tone, chip: {tone, label: t(`equipment.due.${tone}`)}})} />;
}

/** A device's `nextCalib`, `nextMaint` or `nextService`, if it has one. */
export function NextDue({device, field, caption}) {
  const day = device.values[field];
  const title = translateDefinition(typeOf(device.type).fieldsByKey[field].label);
  return (
    Boolean(day) && <DueCard day={day} icon={iconOf(field)} title={title} subtitle={formatDay(day)} caption={caption} />
  );
}
