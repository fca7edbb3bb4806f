import {t} from '../locale/Locale';
import {STATUS_TONES} from './Coverage';

export const statusChip = (status) => ({tone: STATUS_TONES[status], label: t(`people.status.${status}`)});
