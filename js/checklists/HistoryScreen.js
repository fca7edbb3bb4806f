import {useMemo, useState} from 'react';
import {Chart} from '../charts/Chart';
import {AidNote} from '../controls/AidNote';
import {Card} from '../controls/Card';
import {Choices} from '../controls/Choices';
import {Loading} from '../controls/Loading';
import {Text} from '../controls/Text';
import {MonthStepper} from '../environment/MonthStepper';
import {RecordBoard} from '../form/RecordBoard';
import {formatShortDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {GridView} from '../monthEnd/sheet/GridView';
import {hasCorrectedPoint} from '../records/definitions/Corrected';
import {nameOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {LinkCard} from '../shell/LinkCard';
import {mapProps} from '../shell/Parts';
import {useToday} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {daysBetween, hourOf, startOfMonth} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {isUnexpected} from './Answers';
import {readHistory} from './History';

/** The lines are the latest limits. Each point keeps the verdict of its own. */
function trendSpec(rows) {
  const days = distinct(rows.map(({entry}) => entry.day));
  const xOf = (day) => daysBetween(days[0], day);
  const {min, max} = rows.at(-1);
  return {
    height: 190,
    xDomain: [0, xOf(days.at(-1)) + 1],
    xTicks: days.map((day) => ({x: xOf(day) + 0.5, label: formatShortDay(day)})),
    lines: distinct([min, max])
      .filter(Boolean)
      .map((y) => ({y, label: y, tone: 'problem', dashed: true})),
    bands: min && max ? [{from: min, to: max}] : [],
    points: rows.map(({entry, ...row}) => ({
      id: entry.id,
      x: xOf(entry.day) + hourOf(entry.occurredAt) / 24,
      y: row.answer,
      tone: isUnexpected(row) ? 'problem' : 'done',
      corrected: hasCorrectedPoint(entry),
    })),
  };
}

function Trend({name, rows}) {
  const go = useGo();
  const spec = useMemo(() => trendSpec(rows), [rows]);
  return (
    <Card>
      <Text variant="label">{name}</Text>
      <Chart
        spec={spec}
        label={t('checklists.history.trend', {item: name})}
        onPressPoint={({id}) => go.to('Record', {id})}
      />
    </Card>
  );
}

const Entries = mapProps(RecordBoard, ({filter}) => ({
  title: t('checklists.history.entries'),
  filter,
  emptyText: t('checklists.history.empty'),
  most: 3,
}));

const loadHistory = (lab, ...inputs) => lab.read((scope) => readHistory(scope, ...inputs));

/** Route `ChecklistHistory`: `{id}` of a panel, a checklist or a maintenance plan. */
export function HistoryScreen({route}) {
  const {id} = route.params;
  const thisMonth = startOfMonth(useToday());
  const [month, setMonth] = useState(thisMonth);
  const [chosen, choose] = useState();
  const history = useSteadyLabQuery(loadHistory, [id, month, chosen]);
  if (!history) {
    return (
      <LabScreen noTyping>
        <Loading />
      </LabScreen>
    );
  }
  const {record, names, name, filter, firstDay, period, grid, trends} = history;
  return (
    <LabScreen noTyping title={nameOf(record)} subtitle={t('checklists.history.title')}>
      <MonthStepper value={month} first={startOfMonth(firstDay)} last={thisMonth} onChange={setMonth} />
      {names.length > 1 && (
        <Choices
          label={t('checklists.history.control')}
          options={names.map((value) => ({value, label: value}))}
          value={name}
          onChange={choose}
        />
      )}
      {grid.rows.some(({cells}) => cells.some(Boolean)) && (
        <Card>
          <GridView grid={grid} period={period} />
        </Card>
      )}
      {trends.map((trend) => (
        <Trend key={trend.name} {...trend} />
      ))}
      <Entries filter={filter} />
      <AidNote />
    </LabScreen>
  );
}

HistoryScreen.readAhead = async (reader, {id}) => {
  const thisMonth = startOfMonth(reader.lab.store.getState().today);
  await Entries.readAhead(reader, await reader.read(loadHistory, [id, thisMonth, undefined]));
};

export function HistoryLink({record: {id, values}}) {
  return (
    Boolean(values.items ?? values.steps) &&
    !values.group && (
      <LinkCard
        icon="table-large"
        title={t('checklists.history.title')}
        subtitle={t('checklists.history.hint')}
        to="ChecklistHistory"
        params={{id}}
      />
    )
  );
}
