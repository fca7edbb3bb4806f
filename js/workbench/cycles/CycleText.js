import {t, wording} from '../../locale/Locale';
import {categoryOf, typeOf} from '../../records/Definitions';

export const cycleTitleOf = (type) => wording((typeOf(type).cycleDays ? typeOf(type) : categoryOf(type)).title);

export const lengthTextOf = ({type, days}) =>
  days ? t('workbench.cycles.every', {count: days}) : t(`workbench.cycles.setBy.${typeOf(type).category}`);

export const pausedChip = () => ({tone: 'neutral', icon: 'pause-circle-outline', label: t('workbench.cycles.paused')});
