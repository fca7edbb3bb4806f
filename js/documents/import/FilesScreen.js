import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {EmptyState} from '../../controls/EmptyState';
import {useFeedback} from '../../controls/Feedback';
import {runStep} from '../../import/steps/StepWork';
import {Totals} from '../../import/steps/Totals';
import {useGo} from '../../shell/Go';
import {LabScreen} from '../../shell/LabScreen';
import {LinkCard} from '../../shell/LinkCard';
import {useLab} from '../../store/LabContext';
import {FileBoards, openChoicesOf} from './FileBoards';
import {newDocumentsOf} from './Filing';

export function FilesLink() {
  const {t} = useTranslation();
  return (
    <LinkCard
      to="DocumentFiles"
      icon="file-multiple-outline"
      title={t('import.files.title')}
      subtitle={t('import.files.hint')}
    />
  );
}

/** Route `DocumentFiles`: many files at once, each to the document that its name gives. */
export function FilesScreen() {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const {attempt, toast} = useFeedback();
  const [{files, matches}, setPicked] = useState({});
  const [choices, setChoices] = useState({});
  const [hasTried, setTried] = useState(false);

  const choose = () =>
    attempt(async () => {
      const picked = await lab.device.files.pickMany();
      if (picked.length > 0) {
        setPicked({files: picked, matches: await lab.documents.matchFiles(picked)});
      }
    });

  if (!matches) {
    return (
      <LabScreen
        title={t('import.files.title')}
        footer={<Button icon="file-multiple-outline" label={t('import.files.choose')} onPress={choose} />}>
        <EmptyState icon="file-multiple-outline" title={t('import.files.empty')} message={t('import.files.how')} />
      </LabScreen>
    );
  }

  const count = matches.matched.length + newDocumentsOf(matches, choices).length;
  const isOpen = openChoicesOf(matches, choices).length > 0;

  const add = () =>
    attempt(async () => {
      setTried(true);
      if (!isOpen) {
        const {values} = await runStep(() => lab.documents.addFiles(files, choices));
        toast(t('import.files.added', {count: Number(values.added)}));
        go.back();
      }
    });

  return (
    <LabScreen
      title={t('import.files.title')}
      subtitle={t('import.files.count', {count: files.length})}
      top={hasTried && isOpen && <Banner tone="problem" message={t('import.files.choiceNeeded')} />}
      footer={
        <>
          <Button kind="outlined" label={t('import.files.chooseAgain')} onPress={choose} />
          <Button disabled={count === 0 && !isOpen} label={t('import.files.add')} onPress={add} />
        </>
      }>
      <Totals
        totals={[
          {label: t('import.files.matched'), count: matches.matched.length, tone: 'done'},
          {label: t('import.files.unlisted'), count: matches.unlisted.length, tone: 'todo'},
          {label: t('import.files.leftOver'), count: matches.leftOver.length, tone: 'warning'},
        ]}
      />
      <FileBoards matches={matches} choices={choices} hasTried={hasTried} onChange={setChoices} />
    </LabScreen>
  );
}
