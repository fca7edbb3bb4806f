import {useTranslation} from 'react-i18next';
import {LongBoard} from '../controls/LongBoard';
import {drawProblem} from '../standing/ProblemCard';

/** What is not fit for use and is still in use, each with the action that mends it. */
export function UnfitBoard({problems}) {
  const {t} = useTranslation();
  return problems.length > 0 && <LongBoard title={t('standing.title')} items={problems} drawItem={drawProblem} />;
}
