import {useField} from 'react-final-form';
import {Board} from '../controls/Board';
import {Card} from '../controls/Card';
import {Chip} from '../controls/Chip';
import {Choices} from '../controls/Choices';
import {Field} from '../controls/Field';
import {Tick} from '../controls/Tick';
import {FieldInput} from '../form/inputs/FieldInput';
import {errorText, t} from '../locale/Locale';
import {runsOf} from '../utilities/Lists';
import {faultOf, isAnswered, isUnexpected, judge, rowFor, unansweredIn} from './Answers';
import {choicesOf, TICKED} from './Items';

/** "Expected 4.5 to 5.5 %", or nothing for an item that is not judged. */
function expectationOf({min, max, unit = '', expected}) {
  const key = (expected && 'choice') || (min && max && 'between') || (min && 'atLeast') || (max && 'atMost');
  return key && t(`checklists.expected.${key}`, {min, max, unit, expected}).trim();
}

const TONES = {pass: 'done', fail: 'problem'};

const ChoiceInput = ({field, frame, value, onChange}) => (
  <Field {...frame}>
    <Choices clearable tight label={frame.label} options={field.options} value={value} onChange={onChange} />
  </Field>
);

/** A field whose tiles are a lab's own words. */
export const tilesField = (texts) => ({Input: ChoiceInput, options: texts.map((text) => ({value: text, label: text}))});

// The expected choice shows only after a miss, so that it cannot lead the reading.
function AnswerCard({row, typed, problem, onChange}) {
  const {item, answerType, unit} = row;
  const own = {number: {type: 'number', unit, help: expectationOf(row)}, text: {type: 'text'}}[answerType];
  return (
    <Card tone={TONES[row.verdict]}>
      <FieldInput
        field={{key: 'answer', label: item, ...(own ?? tilesField(choicesOf(row)))}}
        value={typed}
        problem={problem}
        onChange={onChange}
      />
      {isUnexpected(row) && (
        <Chip tone="problem" label={row.expected ? expectationOf(row) : t('checklists.notAsExpected')} />
      )}
    </Card>
  );
}

/**
 * A checklist's `items` to answer. `value` is `[{item, answer}]`, and `error` why a save was refused. Where items
 * `mayBeLeft` undone, a tick is a box. Otherwise it is Yes or No, so that a blank is never taken for an answer.
 */
export function AnswersInput({title, items, value, error, mayBeLeft, onChange, children}) {
  const rows = judge(items, value);
  const done = rows.filter(isAnswered).length;
  const left = mayBeLeft ? [] : unansweredIn(rows);
  const typedFor = ({item}) => rowFor(value, item)?.answer;
  const change = (changed, answer) =>
    onChange(rows.map((row) => ({item: row.item, answer: row === changed ? answer : typedFor(row)})));
  const isBox = ({answerType}) => mayBeLeft && answerType === 'tick';
  const boxes = runsOf(rows, isBox);

  function draw(row) {
    if (!isBox(row)) {
      const problem = error && (left.includes(row) ? {key: 'problems.required'} : faultOf(row));
      return (
        <AnswerCard
          key={row.item}
          row={row}
          typed={typedFor(row)}
          problem={problem}
          onChange={(answer) => change(row, answer)}
        />
      );
    }
    const run = boxes.find(([first]) => first === row);
    return (
      run && (
        <Card key={row.item}>
          {run.map((one) => (
            <Tick
              key={one.item}
              label={one.item}
              value={one.answer === TICKED}
              onChange={(isTicked) => change(one, isTicked ? TICKED : null)}
            />
          ))}
        </Card>
      )
    );
  }

  return (
    rows.length > 0 && (
      <Board title={title} aside={t('checklists.progress', {done, total: rows.length})} progress={done / rows.length}>
        {children}
        {Boolean(error) && <Field error={error} />}
        {rows.map(draw)}
      </Board>
    )
  );
}

/** `{value, error, onChange}` for the `answers` of the surrounding record form. */
export function useAnswersField() {
  const {input, meta} = useField('answers');
  const problem = !meta.dirtySinceLastSubmit && meta.submitError;
  return {value: input.value || [], error: problem ? errorText(problem) : undefined, onChange: input.onChange};
}

export function AnswersPart({record}) {
  return <AnswersInput title={t('checklists.items')} items={record.values.answers} {...useAnswersField()} />;
}
