import {useTranslation} from 'react-i18next';
import {LinkCard} from '../shell/LinkCard';
import {VerticalAuditScreen} from './VerticalAuditScreen';

function VerticalAuditLink() {
  const {t} = useTranslation();
  return (
    <LinkCard
      icon="timeline-check-outline"
      title={t('verticalAudit.title')}
      subtitle={t('verticalAudit.hint')}
      to="VerticalAudit"
    />
  );
}

export const verticalAuditScreens = {
  views: {VerticalAudit: VerticalAuditScreen},
  parts: [{slot: 'inspection', Part: VerticalAuditLink}],
};
