import {useTranslation} from 'react-i18next';
import {LinkCard} from '../shell/LinkCard';
import {TrailScreen} from './TrailScreen';

function TrailLink() {
  const {t} = useTranslation();
  return <LinkCard icon="timeline-check-outline" title={t('trail.title')} subtitle={t('trail.hint')} to="Trail" />;
}

export const trailScreens = {views: {Trail: TrailScreen}, parts: [{slot: 'inspection', Part: TrailLink}]};
