import {useTranslation} from 'react-i18next';
import {LinkCard} from '../shell/LinkCard';
import {SHEET} from './Kinds';
import {MonthEndScreen} from './MonthEndScreen';
import {SheetScreen, SignedSheet} from './sheet/SheetScreen';

function MonthEndLink() {
  const {t} = useTranslation();
  return (
    <LinkCard to="MonthEnd" icon="calendar-check-outline" title={t('monthEnd.title')} subtitle={t('monthEnd.hint')} />
  );
}

export const monthEndScreens = {
  views: {MonthEnd: MonthEndScreen, MonthSheet: SheetScreen},
  signs: {[SHEET]: 'MonthSheet'},
  parts: [
    {slot: 'list', for: ['audit', 'iqc', 'environment', 'maintenance', 'indicator'], Part: MonthEndLink},
    {slot: 'clause', for: ['6.3', '6.4.5', '7.3.7.2', '8.4', '8.4.1', '8.8', '8.8.1'], Part: MonthEndLink},
    {slot: 'record', for: SHEET, Part: SignedSheet},
  ],
};
