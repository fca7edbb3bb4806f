import {useTranslation} from 'react-i18next';
import {LinkCard} from '../shell/LinkCard';
import {useCountdown} from './Countdown';
import {GapsScreen} from './GapsScreen';

function GapsLink() {
  const {t} = useTranslation();
  const {countdown} = useCountdown();
  return <LinkCard icon="magnify-scan" title={t('gaps.title')} subtitle={countdown ?? t('gaps.hint')} to="Gaps" />;
}

export const gapsScreens = {
  editors: {Gaps: GapsScreen},
  parts: ['workbench.attention', 'settings.assessment'].map((slot) => ({slot, Part: GapsLink})),
};
