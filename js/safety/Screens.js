import {useTranslation} from 'react-i18next';
import {AnswersPart} from '../checklists/AnswersInput';
import {Button} from '../controls/Button';
import {typeOf} from '../records/definitions/Definitions';
import {isInactive} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {CHECKLIST, ROUTINE_CHECK} from './RoutineChecks';

function ChecklistsLink() {
  const {t} = useTranslation();
  return (
    <LinkCard
      icon={typeOf(CHECKLIST).icon}
      title={t('checklists.routines.title')}
      subtitle={t('checklists.routines.hint')}
      to="Records"
      params={{category: CHECKLIST}}
    />
  );
}

function EnterButton({record}) {
  const {t} = useTranslation();
  const go = useGo();
  return (
    !isInactive(record) && (
      <Button
        icon="plus"
        label={t('checklists.routines.enter')}
        {...go.link((way) => way.add(ROUTINE_CHECK, {checklist: record.id}))}
      />
    )
  );
}

export const safetyScreens = {
  parts: [
    {slot: 'list', for: 'safety', edits: true, Part: ChecklistsLink},
    {slot: 'form.answers', for: ROUTINE_CHECK, Part: AnswersPart},
    {slot: 'record.top', for: CHECKLIST, edits: true, Part: EnterButton},
  ],
};
