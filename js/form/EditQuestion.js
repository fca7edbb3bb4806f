import {useState} from 'react';
import {Button} from '../controls/Button';
import {Card} from '../controls/Card';
import {ChoiceTile} from '../controls/ChoiceTile';
import {Facts} from '../controls/Facts';
import {Field} from '../controls/Field';
import {Sheet} from '../controls/Sheet';
import {TextField} from '../controls/TextField';
import {TileRow} from '../controls/TileRow';
import {formatDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {correctedLabelsOf} from '../records/definitions/Corrected';
import {textOf} from '../records/definitions/Describe';
import {useLab, useToday} from '../store/LabContext';
import {distinct} from '../utilities/Lists';
import {shorten} from '../utilities/Text';
import {useDayPicker} from './DayPicker';

const USUAL_REASONS = ['typing', 'choice', 'misread', 'information'];
const LONGEST_VALUE = 60;

const Answer = (props) => <ChoiceTile role="button" {...props} />;

const labelsOf = ({type}, corrected) => correctedLabelsOf({type, corrected});

function WhatDiffers({before, after, asChange}) {
  function differenceIn(key) {
    const [from, to] = [before, after].map(
      (side) => shorten(textOf(side, key), LONGEST_VALUE) || t('corrections.blank'),
    );
    return t('corrections.change', {from, to});
  }

  const rows = distinct([...asChange.dated, ...asChange.corrected]).map((key) => ({
    label: labelsOf(before, [key]),
    value: key === 'attachments' ? t('corrections.removed') : differenceIn(key),
  }));
  return (
    <Card>
      <Facts rows={rows} />
    </Card>
  );
}

function QuestionSheet({question, onAnswer}) {
  const {before, asChange, asCorrection} = question;
  const today = useToday();
  const [day, setDay] = useState();
  const [typed, setTyped] = useState();
  const appliesFrom = day <= today ? day : undefined;
  const isDated = asChange.dated.length > 0;
  const isUndecided = isDated && !appliesFrom;

  function changeFrom(chosen) {
    if (asChange.needsReason || chosen > today) {
      setDay(chosen);
    } else {
      onAnswer({appliesFrom: chosen});
    }
  }

  const {picker, open} = useDayPicker(changeFrom);
  const give = (reason) => onAnswer({reason, appliesFrom, corrects: true});
  const reasonLabel = isDated
    ? t('corrections.reasonFor', {labels: labelsOf(before, asChange.corrected)})
    : t('corrections.reason');

  return (
    <>
      <Sheet
        visible
        title={t(isDated ? 'corrections.whichIsIt' : 'corrections.why')}
        onClose={() => onAnswer(null)}
        footer={
          <>
            <Button kind="outlined" label={t('common.cancel')} onPress={() => onAnswer(null)} />
            {typed !== undefined && (
              <Button label={t('common.save')} disabled={!typed.trim()} onPress={() => give(typed)} />
            )}
          </>
        }>
        <WhatDiffers {...question} />
        {isDated && (
          <Field
            label={t('corrections.changed')}
            help={t('corrections.changedHelp')}
            error={day > today ? t('problems.inFuture') : undefined}>
            <TileRow>
              <Answer text={t('corrections.fromToday')} chosen={day === today} onPress={() => changeFrom(today)} />
              <Answer
                text={day < today ? t('corrections.fromDay', {day: formatDay(day)}) : t('corrections.fromEarlier')}
                chosen={day < today}
                onPress={open}
              />
            </TileRow>
          </Field>
        )}
        <Field
          label={isUndecided ? t('corrections.mistake') : reasonLabel}
          help={t(isUndecided ? 'corrections.mistakeHelp' : 'corrections.reasonHelp')}>
          <TileRow>
            {asCorrection.needsReason ? (
              <>
                {USUAL_REASONS.map((id) => t(`corrections.usual.${id}`)).map((reason) => (
                  <Answer key={reason} text={reason} onPress={() => give(reason)} />
                ))}
                <Answer
                  text={t('corrections.other')}
                  chosen={typed !== undefined}
                  onPress={() => setTyped(typed ?? '')}
                />
              </>
            ) : (
              <Answer text={t('corrections.alwaysSo')} onPress={() => give()} />
            )}
          </TileRow>
        </Field>
        {typed !== undefined && (
          <TextField
            label={t('corrections.other')}
            required
            multiline
            autoFocus
            value={typed}
            onChangeText={setTyped}
          />
        )}
      </Sheet>
      {picker}
    </>
  );
}

/**
 * `askAbout(id, changes)` asks what must be known to save an edit, if anything, and resolves to the options to save it
 * with, or to null if the user backs out. Draw `sheet` on the screen.
 */
export function useEditQuestion() {
  const {records} = useLab();
  const [asked, setAsked] = useState(null);

  async function askAbout(id, changes) {
    // Whatever is wrong with the edit is for saving to report.
    const {question, answer = {}} = await records.questionAbout(id, changes).catch(() => ({}));
    if (!question) {
      return answer;
    }
    const given = await new Promise((onAnswer) => setAsked({question, onAnswer}));
    setAsked(null);
    return given;
  }

  return {askAbout, sheet: asked && <QuestionSheet {...asked} />};
}
