import {memo, useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AidNote} from '../controls/AidNote';
import {Button} from '../controls/Button';
import {Card} from '../controls/Card';
import {Facts} from '../controls/Facts';
import {useInViewFirst} from '../controls/InViewFirst';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {applies, holds, isBlank, isRequired, isSetUp} from '../records/definitions/Values';
import {Slot} from '../shell/Parts';
import {useLabState} from '../store/LabContext';
import {space} from '../theme/Theme';
import {distinct} from '../utilities/Lists';
import {useFieldScroll} from './FieldScroll';
import {FormField} from './FormField';
import {LookAlikeNotice} from './LookAlike';
import {factOf} from './RecordFacts';

const LEAST_ROW_HEIGHT = 88;

// A key typed draws only its own field, until the record that it makes has been judged.
const JudgedField = memo(FormField);

const isWorkedOut = (field) => Boolean(field.compute || field.derived);

// A record's own time is asked before any time that is measured from it.
function inOrderOfEvents({allFields, fieldsByKey: {occurredAt}}) {
  return distinct(allFields.flatMap((field) => (field.notBefore === occurredAt.key ? [occurredAt, field] : field)));
}

/** A type's fields: the required and usual ones, then `children`, then the rest under "More details". */
export function FormFields({record, problems, recent, form, prefill, failures, scrollRef, children}) {
  const type = typeOf(record.type);
  const counts = useLabState((state) => state.counts);
  const [isMoreOpen, setMoreOpen] = useState(Boolean(record.id));
  const {listProps, rowProps, scrollTo} = useFieldScroll(scrollRef);

  const isFilled = ({key}) => !isBlank(record.values[key]);
  const isRelevant = (field) =>
    (field.shownWhen ? holds(field.shownWhen, record) : applies(field, record) || isFilled(field)) ||
    problems[field.key];
  const isResult = (field) => isFilled(field) && field.default === undefined;
  const isOffered = (field) =>
    !field.hidden &&
    (isSetUp(field, counts) || isFilled(field)) &&
    !(record.id ? field.newOnly : field.editOnly) &&
    isRelevant(field);
  const fields = inOrderOfEvents(type).filter((field) => isOffered(field) && (!isWorkedOut(field) || isResult(field)));
  // Nothing that was entered here is saved out of sight, such as the action for a failure that has become a pass.
  const {values, initialValues} = form.getState();
  const staysInView = ({key, default: usually}) =>
    !isMoreOpen && usually === undefined && key in values && values[key] !== initialValues[key];
  const usual = fields.filter(
    (field) => !field.more || staysInView(field) || isRequired(field, record) || !isBlank(prefill[field.key]),
  );
  const more = fields.filter((field) => !usual.includes(field));
  const hasProblem = (field) => failures > 0 && problems[field.key];
  if (!isMoreOpen && more.some(hasProblem)) {
    setMoreOpen(true);
  }

  const showFirstProblem = useEffectEvent(() => {
    scrollTo([...usual, ...more].find(hasProblem)?.key);
  });
  useEffect(() => showFirstProblem(), [failures]);

  const drawRow = (field) => (
    <View key={field.key} style={styles.row} {...rowProps(field.key)}>
      {isWorkedOut(field)
        ? !field.drawnByPart && (
            <Card style={styles.result}>
              <Facts rows={[factOf(record, field)]} />
            </Card>
          )
        : !field.drawnByPart && (
            <JudgedField field={field} record={record} problems={problems} recent={recent[field.key]} />
          )}
      {field.key === type.lookAlikes?.[0].same[0] && <LookAlikeNotice record={record} />}
      <Slot name={`form.${field.key}`} about={[type.id, type.category]} record={record} form={form} />
    </View>
  );

  // One keyed list, so that a field keeps its focus when it becomes required and moves up.
  const rows = useInViewFirst(
    [
      ...usual.map(drawRow),
      <View key="attachments">{children}</View>,
      <Button
        key="more details"
        kind="text"
        icon={isMoreOpen ? 'chevron-up' : 'chevron-down'}
        label={t(isMoreOpen ? 'form.fewerDetails' : 'form.moreDetails')}
        onPress={() => setMoreOpen(!isMoreOpen)}
      />,
      ...(isMoreOpen ? more.map(drawRow) : []),
    ],
    {height: LEAST_ROW_HEIGHT},
  );
  return (
    <View {...listProps} style={styles.fields}>
      {rows}
      {fields.some(isWorkedOut) && <AidNote />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: space.lg},
  row: {gap: space.sm},
  result: {paddingVertical: space.xs, justifyContent: 'center'},
});
