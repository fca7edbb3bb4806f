import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {formatInstant} from '../locale/Formats';
import {ComparedContents, Contents} from './Contents';

/** When a backup was made and what it holds, beside the `current` lab if that is given. */
export function ContentsBoard({manifest, current}) {
  const {t} = useTranslation();
  const missing = manifest.summary?.missing;
  return (
    <Board title={t('backup.facts.title', {when: formatInstant(manifest.createdAt)})}>
      {missing > 0 && <Banner tone="warning" message={t('backup.facts.missing', {count: missing})} />}
      {current ? <ComparedContents manifest={manifest} current={current} /> : <Contents manifest={manifest} />}
    </Board>
  );
}
