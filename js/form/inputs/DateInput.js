import moment from 'moment';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {ChoiceTile} from '../../controls/ChoiceTile';
import {PickerField} from '../../controls/PickerField';
import {TileRow} from '../../controls/TileRow';
import {t} from '../../locale/Locale';
import {describeValue} from '../../records/definitions/Describe';
import {valueOf} from '../../records/definitions/Values';
import {useLab} from '../../store/LabContext';
import {atLocalTime, dayOf, NOON} from '../../utilities/Dates';

// A picker shows no seconds, so the minute in which the earlier time falls means that very time.
function instantOf(picked, earlier) {
  const minute = moment(picked).startOf('minute');
  return earlier && minute.isSame(earlier, 'minute') ? earlier : minute.toISOString();
}

export function DateInput({field, frame, record, value, onChange}) {
  const {DatePicker, clock} = useLab().device;
  const [picker, setPicker] = useState(null);
  const hasTime = field.type === 'datetime';
  const present = t(hasTime ? 'form.now' : 'common.today');
  const valueAt = (picked) =>
    hasTime ? instantOf(picked, field.notBefore && valueOf(record, field.notBefore)) : dayOf(picked);

  function open() {
    Keyboard.dismiss();
    const chosen = value && (hasTime ? new Date(value) : atLocalTime(value, NOON));
    setPicker({visible: true, value: chosen || clock.now()});
  }

  const close = () => setPicker((shown) => ({...shown, visible: false}));

  function confirm(picked) {
    close();
    onChange(valueAt(picked));
  }

  return (
    <>
      <PickerField
        {...frame}
        icon={hasTime ? 'calendar-clock-outline' : 'calendar-outline'}
        text={describeValue(value, field)}
        placeholder={field.key === 'occurredAt' ? t('form.now') : undefined}
        onPress={open}
        onClear={frame.required || (field.key === 'occurredAt' && record.id) ? undefined : () => onChange(null)}
      />
      {frame.required && field.past && !field.month && !value && (
        <TileRow>
          <ChoiceTile
            role="button"
            label={t('form.useValue', {value: present})}
            text={present}
            onPress={() => onChange(valueAt(clock.now()))}
          />
        </TileRow>
      )}
      {picker && <DatePicker {...picker} mode={field.type} onConfirm={confirm} onCancel={close} />}
    </>
  );
}
