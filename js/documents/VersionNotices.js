import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {textOf} from '../records/definitions/Describe';
import {isOpen} from './Versions';

/** What must be known before a version is used or signed. */
export function VersionNotices({version, files, keptFiles}) {
  const {t} = useTranslation();
  const {state, obsoleteReason, returnReason} = version.values;
  return (
    <>
      {state === 'obsolete' && (
        <Banner tone="problem" title={t('documents.notices.obsolete')} message={obsoleteReason} />
      )}
      {state === 'draft' && returnReason && (
        <Banner
          tone="todo"
          title={t('documents.notices.returned', {name: textOf(version, 'returnedBy')})}
          message={returnReason}
        />
      )}
      {isOpen(version) && files.length === 0 && <Banner tone="neutral" message={t('documents.notices.noFile')} />}
      {keptFiles.length > 0 && (
        <Banner
          tone="neutral"
          message={t('documents.notices.keptFiles', {count: keptFiles.length, name: keptFiles[0].name})}
        />
      )}
    </>
  );
}
