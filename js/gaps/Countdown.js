import {useTranslation} from 'react-i18next';
import {useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {daysBetween} from '../utilities/Dates';

/** The next planned assessment, and how far off it is in words. */
export function useCountdown() {
  const {t} = useTranslation();
  const today = useToday();
  const assessment = useLabQuery((lab) => lab.gaps.nextAssessment());
  return {
    assessment,
    countdown: assessment && t('gaps.countdown', {count: daysBetween(today, assessment.values.plannedFor)}),
  };
}
