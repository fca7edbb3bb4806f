import {memo, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AidNote} from '../../controls/AidNote';
import {Banner} from '../../controls/Banner';
import {ItemCard} from '../../controls/ItemCard';
import {Keypad} from '../../controls/Keypad';
import {Text} from '../../controls/Text';
import {errorText, t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {chipOf, nameOf, textOf} from '../../records/definitions/Describe';
import {useGo} from '../../shell/Go';
import {useLabQuery, useSteadyLabQuery} from '../../store/LabQuery';
import {space} from '../../theme/Theme';
import {Offers} from '../inputs/Offers';
import {NoteChoice} from './NoteChoice';
import {Readout} from './Readout';
import {typedFor} from './Walk';

// The height of a full readout with the choice of notes below it.
const ROOM_FOR_BOTH = 380;

/** The entry before this one, so that a slip of the thumb is seen and can be put right. */
function LastSaved({saved}) {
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

const readPreview = async ({records}, type, stepInput, input) => ({
  ...(await records.previewAsTyped(type, {...stepInput, ...input})),
  stepInput,
  isNumber: /\d/.test(input.value),
});

const JudgedEntry = memo(function JudgedEntry({walk, type, noteKey, step, settings, preview = {}, ...parts}) {
  const {Verdict, Question, Explanation} = parts;
  const go = useGo();
  const note = useStore(walk, (now) => typedFor(now, step).note);
  const failure = useStore(walk, (now) => typedFor(now, step).failure);
  const lastSaved = useStore(walk, (now) => [...now.saved.values()].at(-1));
  const scrollRef = useRef(null);
  const isScrolled = useRef(false);
  const [isCramped, setCramped] = useState(false);
  const measure = ({nativeEvent: {layout}}) => setCramped(layout.height < ROOM_FOR_BOTH);
  const {record, problems = {}, isNumber} = preview;
  const {value: unfinished, [noteKey]: needsNote, ...refusals} = problems;
  const [refusal] = Object.values(refusals);
  const isJudged = record && !unfinished && !refusal;
  const take = ({field, value}) => walk.change(step, field ? {answer: {[field]: value}} : {value: String(value)});

  useEffect(() => {
    const showReadout = () => isScrolled.current && scrollRef.current.scrollTo({y: 0});
    showReadout();
    return walk.subscribe((now, before) => typedFor(now, step).value !== typedFor(before, step).value && showReadout());
  }, [walk, step, failure]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onLayout={measure}
        onScroll={({nativeEvent}) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.page}>
        <Readout
          walk={walk}
          step={step}
          expected={settings.expected ?? step.expected}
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
        <Offers problem={unfinished} onTake={take} />
        {refusal && (
          <Banner
            tone="problem"
            message={errorText(refusal)}
            action={step.wayOut && {label: step.wayOut.label, onPress: () => go.open(step.wayOut.record)}}
          />
        )}
        {failure && !failure.problems && !refusal && <Banner tone="problem" message={errorText(failure)} />}
        {settings.question}
        {Question && isJudged && !failure && <Question record={record} />}
        {needsNote && !refusal && (
          <NoteChoice
            field={typeOf(type).fieldsByKey[noteKey]}
            value={note}
            isMissed={Boolean(failure?.problems)}
            onChange={(chosen) => walk.change(step, {note: chosen})}
          />
        )}
        {Explanation && isJudged && <Explanation record={record} />}
        {settings.controls}
        {!refusal && <AidNote />}
        {lastSaved && !needsNote && <LastSaved saved={lastSaved} />}
      </ScrollView>
      {!refusal && (
        <View style={styles.keys}>
          <Keypad openEnded={typeOf(type).fieldsByKey.value.openEnded} onRetype={walk.retype} />
        </View>
      )}
    </>
  );
});

/** One step of a KeypadScreen. The keypad stays put while the judgement and the note come and go above it. */
export function KeypadEntry(entry) {
  const {walk, type, step, settings} = entry;
  const value = useStore(walk, (now) => typedFor(now, step).value);
  const answer = useStore(walk, (now) => typedFor(now, step).answer);
  const isOver = useStore(walk, (now) => now.isOver);
  const preview = useSteadyLabQuery(readPreview, [type, step.input, {...settings.input, ...answer, value}], isOver);
  return <JudgedEntry {...entry} preview={preview?.stepInput === step.input ? preview : undefined} />;
}

const styles = StyleSheet.create({
  page: {gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs},
  keys: {paddingHorizontal: space.md, paddingVertical: space.sm},
});
