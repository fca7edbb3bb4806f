import {Button} from '../controls/Button';
import {formatDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {allTypes} from '../records/definitions/Definitions';
import {stateOf} from '../records/definitions/Values';
import {isAttempt, proposedDates, renewedFieldsOf} from '../records/Renewals';
import {useLabQuery} from '../store/LabQuery';

function SameTerm({fieldKey, record, form}) {
  const isWanted = !record.id && !record.values[fieldKey] && !isAttempt(stateOf(record));
  const dates = useLabQuery(
    (lab) => isWanted && lab.read((scope) => proposedDates(scope, record)),
    [isWanted, record.subject, record.day],
  );
  const day = dates?.[fieldKey];
  return (
    Boolean(day) && (
      <Button
        kind="text"
        icon="calendar-plus"
        label={t('form.sameTerm', {day: formatDay(day)})}
        onPress={() => form.change(fieldKey, day)}
      />
    )
  );
}

/** Under each blank date that a renewal would otherwise end for good, the last record's term is one tap away. */
export const sameTermParts = allTypes.flatMap((type) =>
  renewedFieldsOf(type).map(({key}) => ({
    slot: `form.${key}`,
    for: type.id,
    Part: (props) => <SameTerm {...props} fieldKey={key} />,
  })),
);
