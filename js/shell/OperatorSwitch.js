import {useNavigation} from '@react-navigation/native';
import {memo, useMemo, useState} from 'react';
import {Avatar} from '../controls/Avatar';
import {useFeedback} from '../controls/Feedback';
import {PickerSheet} from '../controls/PickerSheet';
import {t} from '../locale/Locale';
import {roleOf} from '../records/operators/Operators';
import {useLab, useLabState} from '../store/LabContext';
import {shortNamesOf} from '../utilities/ShortNames';

/** The active operators, and any that are already chosen, as a picker's options. */
export const useOperatorOptions = (chosen) =>
  useLabState((state) => state.operators)
    .filter((operator) => operator.active || [chosen].flat().includes(operator.id))
    .map((operator) => ({value: operator.id, label: operator.name, detail: roleOf(operator)}));

/** Gives an operator's `{initials, short}`, which tell them from the rest of the staff. */
export function useShortName() {
  const operators = useLabState((state) => state.operators);
  const staff = useMemo(() => shortNamesOf(operators.filter(({active}) => active)), [operators]);
  return ({id}) => staff.get(id) ?? shortNamesOf(operators).get(id) ?? {};
}

export const OperatorSwitch = memo(function OperatorSwitch() {
  const lab = useLab();
  const navigation = useNavigation();
  const {attempt} = useFeedback();
  const operator = useLabState((state) => state.operator);
  const options = useOperatorOptions();
  const {initials} = useShortName()(operator);
  // A restore can leave the phone not knowing who holds it. Only the screen in view asks, and no tab drawn ahead.
  const isKnown = useLabState((state) => state.session.operatorId === operator.id) || options.length === 1;
  const [isOpen, setOpen] = useState(() => !isKnown && navigation.isFocused());
  return (
    <>
      <Avatar
        initials={initials}
        label={t('shell.switchOperator', {name: operator.name})}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={t('shell.whoIsSigning')}
        options={options}
        value={isKnown ? operator.id : undefined}
        onChange={(id) => attempt(() => lab.operators.switchTo(id))}
        onClose={() => setOpen(false)}
      />
    </>
  );
});
