import {useTranslation} from 'react-i18next';
import {isAnswered, isUnexpected, judge} from '../../checklists/Answers';
import {AnswersInput} from '../../checklists/AnswersInput';
import {AidNote} from '../../controls/AidNote';
import {Loading} from '../../controls/Loading';
import {Text} from '../../controls/Text';
import {DraftOffer} from '../../form/DraftOffer';
import {FieldsScreen} from '../../form/FieldsScreen';
import {translateDefinition} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {nameOf, textOf} from '../../records/definitions/Describe';
import {valuesOn} from '../../records/history/EffectiveDated';
import {LabScreen} from '../../shell/LabScreen';
import {useLab, useToday} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {dayOf} from '../../utilities/Dates';
import {refuseProblems} from '../../utilities/Errors';
import {joinParts} from '../../utilities/Text';
import {controlIn, itemsFor, PANEL_RUN} from './Panels';

const OWN_KEYS = ['answers', 'action'];

function ControlInput({field: {control, lot, material, items}, frame, value, onChange}) {
  const {t} = useTranslation();
  const about = joinParts(material, lot && t('checklists.panels.lot', {lot}));
  return (
    <AnswersInput title={control} items={items} value={value} error={frame.error} onChange={onChange}>
      {Boolean(about) && (
        <Text variant="caption" muted>
          {about}
        </Text>
      )}
    </AnswersInput>
  );
}

// A form's key cannot hold a point or a bracket, as a control's name can.
const keyFor = (key, {control}) => `${key} ${control.replace(/[.[\]]/g, (mark) => `%${mark.charCodeAt(0)}`)}`;

const readPanel = ({records}, id) => records.get(id, {deleted: true});

/** Route `PanelRun`: `{panelId, controls}`. A control that is left wholly blank is not saved, and stays due. */
export function PanelRunScreen({route}) {
  const {panelId, controls: wanted = []} = route.params;
  const lab = useLab();
  const today = useToday();
  const panel = useLabQuery(readPanel, [panelId]);
  const {action, reagentLot, occurredAt, note} = typeOf(PANEL_RUN).fieldsByKey;
  if (!panel) {
    return (
      <LabScreen>
        <Loading />
      </LabScreen>
    );
  }

  function controlsFor(values) {
    const then = valuesOn(panel, values.occurredAt ? dayOf(values.occurredAt) : today);
    const asked = then.controls.filter((row) => wanted.some((name) => controlIn(then, name) === row));
    return (asked.length > 0 ? asked : then.controls).map((row) => ({
      ...row,
      items: judge(itemsFor(then, row.control), values[keyFor('answers', row)]),
    }));
  }

  const fields = (values) => [
    ...controlsFor(values).flatMap((row) => [
      {...row, key: keyFor('answers', row), label: row.control, Input: ControlInput},
      ...(row.items.some(isUnexpected) || values[keyFor('action', row)]
        ? [
            {
              ...action,
              key: keyFor('action', row),
              label: joinParts(translateDefinition(action.label), row.control),
              required: row.items.some(isUnexpected),
            },
          ]
        : []),
    ]),
    reagentLot,
    occurredAt,
    note,
  ];

  async function save(values) {
    const asked = controlsFor(values);
    const begun = asked.filter(({items}) => items.some(isAnswered));
    const [inputs, problems] = [[], {}];
    for (const row of begun.length > 0 ? begun : asked) {
      const own = Object.fromEntries(OWN_KEYS.map((key) => [key, values[keyFor(key, row)]]));
      inputs.push({...values, ...own, panel: panelId, control: row.control});
      for (const [key, problem] of Object.entries((await lab.records.preview(PANEL_RUN, inputs.at(-1))).problems)) {
        problems[OWN_KEYS.includes(key) ? keyFor(key, row) : key] = problem;
      }
    }
    refuseProblems(problems.panel ? {[keyFor('answers', asked[0])]: problems.panel} : problems);
    await lab.panels.addRuns(inputs);
  }

  return (
    <FieldsScreen title={nameOf(panel)} subtitle={textOf(panel, 'device')} fields={fields} onSave={save}>
      <AidNote />
    </FieldsScreen>
  );
}

PanelRunScreen.readAhead = (reader, params) =>
  Promise.all([reader.read(readPanel, [params.panelId]), DraftOffer.readAhead(reader, {name: 'PanelRun', params})]);
