import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AidNote} from '../../controls/AidNote';
import {Banner} from '../../controls/Banner';
import {ItemCard} from '../../controls/ItemCard';
import {Text} from '../../controls/Text';
import {errorText} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {chipOf, nameOf, textOf} from '../../records/definitions/Describe';
import {useGo} from '../../shell/Go';
import {useLabQuery, useSteadyLabQuery} from '../../store/LabQuery';
import {space} from '../../theme/Theme';
import {NoteChoice} from './NoteChoice';
import {Readout} from './Readout';

// The height of a full readout with the choice of notes below it.
const ROOM_FOR_BOTH = 380;

/** The entry before this one, so that a slip of the thumb is seen and can be put right. */
function LastSaved({saved}) {
  const {t} = useTranslation();
  const go = useGo();
  const [record] = useLabQuery(async (lab) => [await lab.records.get(saved.id)], [saved.id]) ?? [saved];
  return (
    record && (
      <ItemCard
        chevron
        title={t('keypad.lastSaved', {value: textOf(record, 'value')})}
        subtitle={nameOf(record)}
        chip={chipOf(record)}
        onPress={() => go.open(record)}
      />
    )
  );
}

/** One step of a KeypadScreen. Its child, the keypad, stays put while the judgement and the note come and go above them. */
export function KeypadEntry({type, noteKey, Verdict, Question, Explanation, step, settings, children, ...state}) {
  const {value, note, failure, isSettled, lastSaved, previewOf, onNote} = state;
  const input = {...step.input, ...settings.input, value};
  const scrollRef = useRef(null);
  const [isCramped, setCramped] = useState(false);
  const measure = ({nativeEvent: {layout}}) => setCramped(layout.height < ROOM_FOR_BOTH);
  const preview = useSteadyLabQuery(
    async () => ({...(await previewOf(type, input)), step, isNumber: /\d/.test(value)}),
    [input],
    isSettled,
  );
  const {record, problems = {}, isNumber} = preview?.step === step ? preview : {};
  const {value: unfinished, [noteKey]: needsNote, ...refusals} = problems;
  const [refusal] = Object.values(refusals);
  const isJudged = record && !unfinished && !refusal;

  useEffect(() => {
    scrollRef.current.scrollTo({y: 0});
  }, [failure, step, value]);

  return (
    <>
      <ScrollView ref={scrollRef} tabIndex={0} onLayout={measure} contentContainerStyle={styles.page}>
        <Readout
          step={{...step, ...settings}}
          value={value}
          record={record}
          isRefused={Boolean(refusal)}
          compact={isCramped}>
          {record && !unfinished && <Verdict record={record} />}
          {isNumber && unfinished && (
            <Text role="alert" tone="problem">
              {errorText(unfinished)}
            </Text>
          )}
        </Readout>
        {refusal && <Banner tone="problem" message={errorText(refusal)} action={step.wayOut} />}
        {failure && !failure.problems && !refusal && <Banner tone="problem" message={errorText(failure)} />}
        {settings.question}
        {Question && isJudged && !failure && <Question record={record} />}
        {needsNote && !refusal && (
          <NoteChoice
            field={typeOf(type).fieldsByKey[noteKey]}
            value={note}
            isMissed={Boolean(failure?.problems)}
            onChange={onNote}
          />
        )}
        {Explanation && isJudged && <Explanation record={record} />}
        {settings.controls}
        {!refusal && <AidNote />}
        {lastSaved && !needsNote && <LastSaved saved={lastSaved} />}
      </ScrollView>
      {!refusal && <View style={styles.keys}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  page: {gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs},
  keys: {paddingHorizontal: space.md, paddingVertical: space.sm},
});
