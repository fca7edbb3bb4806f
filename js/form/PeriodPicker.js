import {useState} from 'react';
import {Button} from '../controls/Button';
import {Dropdown} from '../controls/Dropdown';
import {Sheet} from '../controls/Sheet';
import {formatPeriod} from '../locale/Formats';
import {t} from '../locale/Locale';
import {LabContext, useLab, useToday} from '../store/LabContext';
import {addDays, addMonths, lastDays, monthOf, startOfMonth} from '../utilities/Dates';
import {FieldInput} from './inputs/FieldInput';

function quarterBefore(day) {
  const start = addMonths(startOfMonth(day), -((Number(day.slice(5, 7)) - 1) % 3));
  return {from: addMonths(start, -3), to: addDays(start, -1)};
}

export const presetsOn = (today) => ({
  all: {},
  days30: lastDays(today, 30),
  days90: lastDays(today, 90),
  lastMonth: monthOf(addMonths(today, -1)),
  lastQuarter: quarterBefore(today),
  months12: {from: addDays(addMonths(today, -12), 1), to: today},
});

function CustomPeriod({initial, onChange, onClose}) {
  const lab = useLab();
  const [period, setPeriod] = useState(initial);
  const isBackwards = period.from > period.to;

  function apply() {
    onChange(period);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('form.period.custom')}
      onClose={onClose}
      footer={<Button label={t('form.period.apply')} disabled={isBackwards} onPress={apply} />}>
      <LabContext value={lab}>
        {['from', 'to'].map((key) => (
          <FieldInput
            key={key}
            field={{key, type: 'date', required: true, label: t(`form.period.${key}`)}}
            problem={key === 'to' && isBackwards ? {key: 'form.period.backwards'} : undefined}
            value={period[key]}
            onChange={(day) => setPeriod((chosen) => ({...chosen, [key]: day}))}
          />
        ))}
      </LabContext>
    </Sheet>
  );
}

/** Picks a period `{from, to}` of days. `{}` is all time. */
export function PeriodPicker({value, onChange}) {
  const presets = presetsOn(useToday());
  const [isCustomOpen, setCustomOpen] = useState(false);
  const preset = Object.keys(presets).find((id) => presets[id].from === value.from && presets[id].to === value.to);
  const options = [...Object.keys(presets), 'custom'].map((id) => ({value: id, label: t(`form.period.${id}`)}));

  return (
    <>
      <Dropdown
        label={t('form.period.label')}
        options={preset ? options : [{value: 'chosen', label: formatPeriod(value)}, ...options]}
        value={preset ?? 'chosen'}
        onChange={(id) => (id === 'custom' ? setCustomOpen(true) : onChange(presets[id] ?? value))}
      />
      {isCustomOpen && (
        <CustomPeriod
          initial={{...presets.days30, ...value}}
          onChange={onChange}
          onClose={() => setCustomOpen(false)}
        />
      )}
    </>
  );
}
