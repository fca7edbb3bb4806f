import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {Choices} from '../controls/Choices';
import {RecordStepScreen} from '../form/RecordStepScreen';
import {ReviewActions} from '../nonconformities/LinkedBoards';
import {isFinished} from '../records/definitions/SignOff';
import {useGo} from '../shell/Go';
import {useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {addDays, addMonths, startOfMonth} from '../utilities/Dates';
import {InputBoards} from './InputBoards';
import {MANAGEMENT_REVIEW} from './Inputs';

/** Route `ReviewComment`: `{id, topic}`. */
function CommentScreen({route}) {
  const {id, topic} = route.params;
  const {t} = useTranslation();
  return (
    <RecordStepScreen
      id={id}
      step={{keys: [topic], valuesOn: () => ({})}}
      titleOf={() => t('managementReview.comment')}
    />
  );
}

function UsualPeriods({record, form}) {
  const {t} = useTranslation();
  const thisMonth = startOfMonth(useToday());
  const earlier = useLabQuery((lab) => lab.records.find({of: MANAGEMENT_REVIEW, limit: 2, withoutLinks: true}));
  const reviewedTo = earlier?.find(({id}) => id !== record.id)?.values.periodTo;
  const to = addDays(thisMonth, -1);
  const options = [
    {value: addMonths(thisMonth, -12), label: t('managementReview.lastYear')},
    reviewedTo < to && {value: addDays(reviewedTo, 1), label: t('managementReview.sinceLast')},
  ].filter((option, index, [first]) => option && (index === 0 || option.value !== first.value));

  function choose(from) {
    form.change('periodFrom', from);
    form.change('periodTo', to);
  }

  return (
    <Choices
      label={t('managementReview.period')}
      options={options}
      value={record.values.periodTo === to && record.values.periodFrom}
      onChange={choose}
    />
  );
}

function Decide({record}) {
  const {t} = useTranslation();
  const go = useGo();
  return (
    !isFinished(record) && (
      <Button icon="file-sign" label={t('managementReview.decide')} onPress={() => go.edit(record)} />
    )
  );
}

export const managementReviewScreens = {
  editors: {ReviewComment: CommentScreen},
  parts: [
    {slot: 'form.periodTo', for: MANAGEMENT_REVIEW, Part: UsualPeriods},
    {slot: 'record', for: MANAGEMENT_REVIEW, Part: InputBoards},
    {slot: 'record', for: MANAGEMENT_REVIEW, Part: ReviewActions},
    {slot: 'record', for: MANAGEMENT_REVIEW, edits: true, Part: Decide},
  ],
};
