import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {useFeedback} from '../controls/Feedback';
import {categoryOf} from '../records/definitions/Definitions';
import {LinkCard} from '../shell/LinkCard';
import {ScreensContext} from '../shell/Parts';
import {useLab, useLabState} from '../store/LabContext';

/** What a new lab has to set up before anything falls due. It goes once every step is begun, or it is hidden. */
export function FirstSteps() {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();
  const {firstSteps} = useContext(ScreensContext);
  const counts = useLabState((state) => state.counts);
  const colleagues = useLabState((state) => state.operators.length - 1);
  const isHidden = useLabState((state) => state.session.hidesFirstSteps);

  const steps = [
    ...firstSteps.map((id) => ({
      id,
      count: counts[id],
      icon: categoryOf(id).icon,
      to: 'Records',
      params: {category: id},
    })),
    {id: 'operator', count: colleagues, icon: 'account-multiple-outline', to: 'Operators'},
  ];
  if (isHidden || steps.every(({count}) => count > 0)) {
    return null;
  }

  const hide = () => attempt(() => lab.session.update({hidesFirstSteps: true}));
  return (
    <Board title={t('workbench.firstSteps.title')} action={{label: t('workbench.firstSteps.hide'), onPress: hide}}>
      {steps.map(({id, count, ...link}) => (
        <LinkCard
          key={id}
          {...link}
          title={t(`workbench.firstSteps.${id}.title`)}
          subtitle={!count && t(`workbench.firstSteps.${id}.hint`)}
          chip={count > 0 && {tone: 'done', label: t('workbench.firstSteps.added', {total: count})}}
        />
      ))}
    </Board>
  );
}
