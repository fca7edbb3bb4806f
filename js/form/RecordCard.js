import {ItemCard} from '../controls/ItemCard';
import {formatDay, formatInstant} from '../locale/Formats';
import {t} from '../locale/Locale';
import {correctionNoteOf} from '../records/definitions/Corrected';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf, clockMarkOf, isEnteredLate, nameOf, nounOf, summaryOf, textOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {joinParts, shorten} from '../utilities/Text';

const GLOWING = ['problem', 'warning', 'todo'];

/**
 * A record as a row that opens it. `mixed` adds its icon and kind, for a list of several categories. `within` is the
 * name of the device or person whose page it is on, which the row need not repeat.
 */
export function RecordCard({record, mixed, within, ...props}) {
  const go = useGo();
  const name = nameOf(record) === within ? nounOf(record) : nameOf(record);
  const {icon, register} = typeOf(record.type);
  const chip = chipOf(record);
  const showsNoun = (mixed || record.kind) && name !== nounOf(record);
  return (
    <ItemCard
      icon={mixed ? icon : undefined}
      title={name}
      subtitle={shorten(
        joinParts(showsNoun && nounOf(record), record.withheld ? t('privacy.covered') : summaryOf(record)),
        140,
      )}
      caption={
        !register &&
        joinParts(
          record.withheld ? formatDay(record.day) : formatInstant(record.occurredAt),
          textOf(record, 'operatorId'),
          isEnteredLate(record) && t('form.enteredLater'),
          clockMarkOf(record),
        )
      }
      note={correctionNoteOf(record)}
      chip={chip}
      tone={GLOWING.find((tone) => tone === chip?.tone)}
      {...go.link((way) => way.open(record))}
      {...props}
    />
  );
}
