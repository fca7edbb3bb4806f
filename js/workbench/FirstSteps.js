import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {importTitleOf} from '../import/Importers';
import {categoryOf, typeOf} from '../records/definitions/Definitions';
import {countsByType} from '../records/reading/RecordQueries';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {ScreensContext} from '../shell/Parts';
import {useLab, useLabState} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';

const listParamsOf = ({id, kind, title}) =>
  kind ? {title: importTitleOf({id, title}), filter: {of: id}, add: {type: id}} : {category: id};

const isOfOperators = ({register, name, fieldsByKey}) => register && fieldsByKey[name[0]].type === 'operator';

/**
 * A new lab's registers, in the order in which they link to each other, each with its list and its import. It goes once
 * every one is begun, or it is hidden.
 */
export function FirstSteps() {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const {attempt} = useFeedback();
  const {firstSteps} = useContext(ScreensContext);
  const counts = useLabQuery((open) => open.read(countsByType));
  const colleagues = useLabState((state) => state.operators.filter(({active}) => active).length - 1);
  const isHidden = useLabState((state) => state.session.hidesFirstSteps);

  if (isHidden || !counts) {
    return null;
  }

  const steps = firstSteps.map((id) =>
    isOfOperators(typeOf(id))
      ? {id, count: Math.max(colleagues, counts[id] ?? 0), to: 'Operators'}
      : {id, count: counts[id], to: 'Records', params: listParamsOf(typeOf(id))},
  );
  const begun = steps.filter(({count}) => count > 0).length;
  if (begun === steps.length) {
    return null;
  }

  const hide = () => attempt(() => lab.session.update({hidesFirstSteps: true}));
  return (
    <Board
      title={t('workbench.firstSteps.title')}
      aside={t('workbench.firstSteps.progress', {begun, total: steps.length})}
      progress={begun / steps.length}
      action={{label: t('workbench.firstSteps.hide'), onPress: hide}}>
      <Button
        kind="outlined"
        icon="file-import-outline"
        label={t('workbench.firstSteps.moveIn')}
        onPress={() => go.to('Import', {type: steps.find(({count}) => !count).id, inOrder: true})}
      />
      {steps.map(({id, count, ...link}) => (
        <LinkCard
          key={id}
          {...link}
          icon={categoryOf(id).icon}
          title={t(`workbench.firstSteps.${id}.title`)}
          subtitle={!count && t(`workbench.firstSteps.${id}.hint`)}
          chip={count > 0 && {tone: 'done', label: t('workbench.firstSteps.added', {total: count})}}
        />
      ))}
    </Board>
  );
}
