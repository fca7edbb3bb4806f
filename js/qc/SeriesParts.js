import {useTranslation} from 'react-i18next';
import {ChartFigures} from '../charts/ChartFigures';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {Card} from '../controls/Card';
import {useFeedback} from '../controls/Feedback';
import {ItemCard} from '../controls/ItemCard';
import {isInactive, masterOf} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {useLab, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {setUpOf} from './Series';
import {RESULTS_FOR_TARGET} from './Service';
import {figuresOf} from './Wording';

export function Observed({record: series}) {
  const {t} = useTranslation();
  const go = useGo();
  const {statistics, offer} = useLabQuery((lab) => lab.qc.observed(series), [series.values]) ?? {};
  if (!statistics?.n || isInactive(series)) {
    return null;
  }
  const isEnough = statistics.n >= RESULTS_FOR_TARGET;
  return (
    <Board title={t('qc.observed.title')}>
      <Card>
        <ChartFigures
          figures={figuresOf(statistics)}
          note={isEnough ? t('qc.observed.basis', statistics) : t('qc.observed.tooFew', {least: RESULTS_FOR_TARGET})}
        />
      </Card>
      {offer && !series.values.master && (
        <Button kind="outlined" label={t('qc.observed.use')} onPress={() => go.edit(series, offer)} />
      )}
    </Board>
  );
}

export function NewLot({record}) {
  const series = masterOf(record) ?? record;
  const {t} = useTranslation();
  const go = useGo();
  const lab = useLab();
  const today = useToday();
  const {confirm, attempt} = useFeedback();

  async function offerToEnd() {
    const question = {
      title: t('qc.newLot.endOld', {lot: series.values.lot}),
      message: t('qc.newLot.endOldHint'),
      confirmLabel: t('qc.newLot.end'),
      cancelLabel: t('qc.newLot.keep'),
    };
    if (!isInactive(series) && (await confirm(question))) {
      await attempt(() => lab.records.update(series.id, {endedOn: today}));
    }
  }

  return (
    <ItemCard
      chevron
      icon="flask-plus-outline"
      title={t('qc.newLot.title')}
      subtitle={t('qc.newLot.hint')}
      onPress={() => go.add('qc_series', setUpOf(series), offerToEnd)}
    />
  );
}

export function NewLevel({record}) {
  const series = masterOf(record) ?? record;
  const {t} = useTranslation();
  const go = useGo();
  const {level, targetSd, ...shared} = setUpOf(series);
  return (
    <ItemCard
      chevron
      icon="layers-plus"
      title={t('qc.newLevel.title')}
      subtitle={t('qc.newLevel.hint')}
      onPress={() => go.add('qc_series', shared)}
    />
  );
}
