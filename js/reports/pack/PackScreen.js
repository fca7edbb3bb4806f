import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {ItemCard} from '../../controls/ItemCard';
import {OptionField} from '../../controls/OptionField';
import {presetsOn} from '../../form/PeriodPicker';
import {formatBytes, formatPeriod} from '../../locale/Formats';
import {errorText} from '../../locale/Locale';
import {childClauses, clauseHeading, clauseIds, clauseNumber} from '../../records/evidence/Clauses';
import {useGo} from '../../shell/Go';
import {JobScreen} from '../../shell/JobScreen';
import {useJob} from '../../shell/JobState';
import {LinkCard} from '../../shell/LinkCard';
import {useLab, useToday} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {joinParts, shorten} from '../../utilities/Text';
import {PeriodField} from '../PeriodField';
import {SendButtons} from '../SendButtons';
import {packSummary} from './PackPages';
import {packRefusal} from './WritePack';

const ICON = 'folder-zip-outline';
const LONGEST_NAMES = 300;

export function PackCard() {
  const {t} = useTranslation();
  return <LinkCard icon={ICON} title={t('reports.pack.title')} subtitle={t('reports.pack.hint')} to="EvidencePack" />;
}

function ClausesField({value, onChange}) {
  const {t} = useTranslation();
  return (
    <OptionField
      multiple
      label={t('reports.pack.clauses')}
      text={value.map(clauseNumber).join(', ') || t('reports.pack.allClauses')}
      help={t('reports.pack.clausesHelp')}
      options={clauseIds.map((id) => ({value: id, label: clauseHeading(id)}))}
      value={value}
      onChange={(ids) => onChange(clauseIds.filter((id) => ids.includes(id)))}
      onClear={value.length > 0 && (() => onChange([]))}
    />
  );
}

function Unencrypted() {
  const {t} = useTranslation();
  return <Banner tone="warning" title={t('reports.pack.open')} message={t('reports.pack.openHint')} />;
}

function ReadyPack({pack, period}) {
  const {t} = useTranslation();
  const {size, missing} = pack;
  return (
    <>
      <Banner tone="done" title={t('reports.pack.ready')} message={t('reports.pack.readyHint')} />
      <ItemCard icon={ICON} title={packSummary(pack)} subtitle={joinParts(formatPeriod(period), formatBytes(size))} />
      {missing.length > 0 && (
        <Banner
          tone="problem"
          title={t('reports.pack.missing', {count: missing.length})}
          message={shorten(missing.join(', '), LONGEST_NAMES)}
        />
      )}
      <Unencrypted />
    </>
  );
}

/** Route `EvidencePack`. */
export function PackScreen() {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const job = useJob();
  const today = useToday();
  const [clauses, setClauses] = useState([]);
  const [period, setPeriod] = useState(presetsOn(today).months12);
  const [pack, setPack] = useState();

  const choice = {clauses: clauses.length > 0 ? clauses : childClauses(), period};
  const plan = useLabQuery(({reports}) => reports.planPack(choice), [choice]);
  const refusal = plan && packRefusal(plan);
  const frame = {job, stages: 'reports.pack.stages', title: t('reports.pack.title'), onBack: go.back};
  const make = async () => setPack(await job.run((running) => lab.reports.pack(choice, running)));

  return pack ? (
    <JobScreen {...frame} footer={<SendButtons onSend={(how) => lab.reports.send(pack, how)} />}>
      <ReadyPack pack={pack} period={period} />
    </JobScreen>
  ) : (
    <JobScreen {...frame} footer={<Button label={t('reports.pack.make')} disabled={Boolean(refusal)} onPress={make} />}>
      <ClausesField value={clauses} onChange={setClauses} />
      <PeriodField value={period} onChange={setPeriod} help={period.from && t('reports.pack.inForce')} />
      {refusal ? (
        <Banner tone="problem" message={errorText(refusal)} />
      ) : (
        <ItemCard
          icon={ICON}
          title={plan ? packSummary(plan) : t('controls.loading')}
          subtitle={plan && t('reports.pack.size', {size: formatBytes(plan.bytes)})}
          caption={t('reports.pack.leftOut')}
        />
      )}
      <Unencrypted />
    </JobScreen>
  );
}
