import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Tabs} from '../../controls/Tabs';
import {roleOf} from '../../records/operators/Operators';
import {LabScreen} from '../../shell/LabScreen';
import {useLabState} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {CompetenceTab} from './CompetenceTab';
import {DocumentsTab} from './DocumentsTab';
import {PersonBoard} from './PersonBoard';
import {ProfileTab} from './ProfileTab';

const TrainingTab = ({person}) => <PersonBoard person={person} of="training" name="training" most={20} />;

const TABS = {competence: CompetenceTab, training: TrainingTab, documents: DocumentsTab, profile: ProfileTab};

const personIn = ({operators}, id) => operators.find((operator) => operator.id === id);

const readProfiles = (lab, id) => lab.records.find({of: 'personnel.profile', subject: id, limit: 1});

/** Route `Person`: `{id}` of an operator. */
export function PersonScreen({route}) {
  const {id} = route.params;
  const {t} = useTranslation();
  const person = useLabState((state) => personIn(state, id));
  const profiles = useLabQuery(readProfiles, [id]);
  const [tab, setTab] = useState('competence');
  const Tab = TABS[tab];
  const tabs = Object.keys(TABS).map((value) => ({value, label: t(`people.tabs.${value}`)}));
  return (
    <LabScreen
      noTyping
      title={person.name}
      subtitle={profiles?.[0]?.values.jobTitle ?? roleOf(person)}
      top={<Tabs options={tabs} value={tab} onChange={setTab} />}>
      {profiles && <Tab person={person} profile={profiles[0]} />}
    </LabScreen>
  );
}

PersonScreen.readAhead = (reader, {id}) =>
  Promise.all([
    reader.read(readProfiles, [id]),
    CompetenceTab.readAhead(reader, {person: personIn(reader.lab.store.getState(), id)}),
  ]);
