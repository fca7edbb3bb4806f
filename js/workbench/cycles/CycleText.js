import {t, translateDefinition} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';

export const cycleTitleOf = (type) => translateDefinition(typeOf(type).title);

export const lengthTextOf = ({type, days}) =>
  days ? t('workbench.cycles.every', {count: days}) : t(`workbench.cycles.setBy.${typeOf(type).category}`);

export const pausedChip = () => ({tone: 'neutral', icon: 'pause-circle-outline', label: t('workbench.cycles.paused')});
