import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {Card} from '../controls/Card';
import {useFeedback} from '../controls/Feedback';
import {formatPeriod} from '../locale/Formats';
import {t} from '../locale/Locale';
import {useLab} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';

const readOffer = async (lab, id) => lab.judging.offer(await lab.records.get(id, {deleted: true}));

/** On a limit, a QC series or an indicator that was put right after entries had been judged by it. */
export function JudgeAgainOffer({record}) {
  const lab = useLab();
  const {ask, attempt, confirm, toast} = useFeedback();
  const days = (useLabQuery(readOffer, [record.id]) ?? []).map(({day}) => day).sort();
  const count = days.length;
  const [title, label, keep] = ['title', 'action', 'keep'].map((key) => t(`corrections.again.${key}`, {count}));

  async function judge() {
    const reason = await ask({
      title,
      label: t('corrections.reason'),
      initial: t('corrections.again.usual'),
      confirmLabel: label,
    });
    if (reason) {
      toast(t('corrections.again.done', {count: (await lab.judging.judgeAgain(record, reason)).changed}));
    }
  }

  const decline = async () =>
    (await confirm({title: keep, message: t('corrections.again.keepHint'), confirmLabel: keep})) &&
    lab.judging.decline(record);

  return (
    count > 0 && (
      <Card tone="todo">
        <Banner
          tone="todo"
          title={title}
          message={t('corrections.again.why', {count, period: formatPeriod({from: days[0], to: days.at(-1)})})}
        />
        <ButtonRow>
          <Button kind="outlined" label={keep} onPress={() => attempt(decline)} />
          <Button label={label} onPress={() => attempt(judge)} />
        </ButtonRow>
      </Card>
    )
  );
}

JudgeAgainOffer.readAhead = ({read}, {record}) => read(readOffer, [record.id]);
