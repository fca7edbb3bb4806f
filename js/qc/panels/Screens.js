import {useTranslation} from 'react-i18next';
import {AnswersPart, tilesField} from '../../checklists/AnswersInput';
import {Button} from '../../controls/Button';
import {Choices} from '../../controls/Choices';
import {useFeedback} from '../../controls/Feedback';
import {Field} from '../../controls/Field';
import {FormField} from '../../form/FormField';
import {typeOf} from '../../records/definitions/Definitions';
import {isInactive} from '../../records/definitions/Values';
import {valuesOn} from '../../records/history/EffectiveDated';
import {useGo} from '../../shell/Go';
import {LinkCard} from '../../shell/LinkCard';
import {mapProps} from '../../shell/Parts';
import {StandingBoard} from '../../standing/ProblemCard';
import {distinct} from '../../utilities/Lists';
import {PanelRunScreen} from './PanelRunScreen';
import {PANEL, PANEL_RUN, panelEntry} from './Panels';
import {STARTING_POINTS} from './StartingPoints';

const isRun = (panel) => !isInactive(panel) && !panel.values.group;

function PanelsLink() {
  const {t} = useTranslation();
  return (
    <LinkCard
      icon={typeOf(PANEL).icon}
      title={t('checklists.panels.title')}
      subtitle={t('checklists.panels.hint')}
      to="Records"
      params={{category: PANEL}}
    />
  );
}

function StartingPoints({record, form}) {
  const {t} = useTranslation();
  const {confirm} = useFeedback();
  const label = t('checklists.panels.startFrom');

  async function start(name) {
    const {items, controls, analyte, startingPoint: earlier} = form.getState().values;
    if (
      !(items?.length || controls?.length) ||
      (await confirm(t('checklists.panels.replace', {returnObjects: true})))
    ) {
      const values = {
        ...STARTING_POINTS.find(({startingPoint}) => startingPoint === name),
        ...(analyte && analyte !== earlier && {analyte}),
        confirmed: null,
      };
      form.batch(() => Object.entries(values).forEach(([key, value]) => form.change(key, value)));
    }
  }

  const options = STARTING_POINTS.map(({startingPoint}) => ({value: startingPoint, label: startingPoint}));
  return (
    <Field label={label}>
      <Choices label={label} options={options} value={record.values.startingPoint} onChange={start} />
    </Field>
  );
}

function ControlChoice({
  record: {
    values,
    links: {panel},
    day,
  },
}) {
  const names = panel && distinct([...valuesOn(panel, day).controls, values].flatMap(({control}) => control ?? []));
  return panel && <FormField field={{...typeOf(PANEL_RUN).fieldsByKey.control, ...tilesField(names)}} />;
}

function RunButton({record}) {
  const {t} = useTranslation();
  const run = useGo().link((way) => way.follow(panelEntry(record.id)));
  return isRun(record) && <Button icon="play-outline" label={t('checklists.panels.run')} {...run} />;
}

const PanelStanding = mapProps(StandingBoard, ({record}) => isRun(record) && {record, omit: ['controlNeverRun']});

export const panelsScreens = {
  editors: {PanelRun: PanelRunScreen},
  parts: [
    {slot: 'list', for: ['iqc', 'qc_series'], edits: true, Part: PanelsLink},
    {slot: 'form.startingPoint', for: PANEL, Part: StartingPoints},
    {slot: 'form.control', for: PANEL_RUN, Part: ControlChoice},
    {slot: 'form.answers', for: PANEL_RUN, Part: AnswersPart},
    {slot: 'record.top', for: PANEL, Part: PanelStanding},
    {slot: 'record.top', for: PANEL, edits: true, Part: RunButton},
  ],
};
