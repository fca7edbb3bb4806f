import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AidNote} from '../../controls/AidNote';
import {Banner} from '../../controls/Banner';
import {Keypad} from '../../controls/Keypad';
import {errorText} from '../../locale/Locale';
import {typeOf} from '../../records/Definitions';
import {useSteadyLabQuery} from '../../store/LabQuery';
import {space} from '../../theme/Theme';
import {LastSaved} from './LastSaved';
import {NoteChoice} from './NoteChoice';
import {Readout} from './Readout';

/** One step of a KeypadScreen. The keys stay put while the judgement and the note come and go above them. */
export function KeypadEntry({type, noteKey, Verdict, step, value, note, failure, isOver, lastSaved, onChange}) {
  const scrollRef = useRef(null);
  const preview = useSteadyLabQuery(
    async (lab) => ({...(await lab.records.preview(type, {...step.input, value})), step}),
    [step.input, value],
    isOver,
  );
  const {record, problems = {}} = preview?.step === step ? preview : {};
  const {value: unfinished, [noteKey]: needsNote, ...refusals} = problems;
  const [refusal] = Object.values(refusals);

  useEffect(() => {
    if (failure) {
      scrollRef.current.scrollToEnd();
    } else {
      scrollRef.current.scrollTo({y: 0});
    }
  }, [failure, step, value]);

  return (
    <>
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.page}>
        <Readout step={step} value={value} record={record} isRefused={Boolean(refusal)}>
          {record && !unfinished && <Verdict record={record} />}
        </Readout>
        {refusal ? <Banner tone="problem" message={errorText(refusal)} action={step.wayOut} /> : <AidNote />}
        {needsNote && !refusal && (
          <NoteChoice
            field={typeOf(type).fieldsByKey[noteKey]}
            value={note}
            isMissed={Boolean(failure?.problems)}
            onChange={(chosen) => onChange({note: chosen})}
          />
        )}
        {failure && !failure.problems && !refusal && <Banner tone="problem" message={errorText(failure)} />}
        {lastSaved && !needsNote && <LastSaved id={lastSaved.id} />}
      </ScrollView>
      {!refusal && (
        <View style={styles.keys}>
          <Keypad value={value} onChange={(next) => onChange({value: next})} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: {gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs},
  keys: {paddingHorizontal: space.md, paddingVertical: space.sm},
});
