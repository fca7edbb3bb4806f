import {useState} from 'react';
import {Dropdown} from '../controls/Dropdown';
import {useFeedback} from '../controls/Feedback';
import {TileRow} from '../controls/TileRow';
import {t} from '../locale/Locale';
import {useLab} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';

const loadSections = (lab) => lab.sections.read();

/**
 * What `readSections` gives, with `choose(id)`. Undefined until it has been read. An inspector starts with all sections,
 * and their choice lasts only as long as the screen. So does anyone who is `browsing` the whole lab as an assessor would.
 */
export function useSections({browsing} = {}) {
  const lab = useLab();
  const {attempt} = useFeedback();
  const [browsed, browse] = useState();
  const sections = useLabQuery(loadSections);
  const choice =
    lab.readOnly || browsing
      ? {mine: browsed, choose: browse}
      : {choose: (id) => attempt(() => lab.sections.choose(id))};
  return sections && {...sections, ...choice};
}

useSections.readAhead = ({read}) => read(loadSections);

/** Chooses "my section". A lab with nothing to choose between sees nothing. */
export function SectionDropdown({sections}) {
  return (
    sections?.all.length > 1 && (
      <Dropdown
        label={t('sections.section')}
        options={[
          {value: '', label: t('sections.all')},
          ...sections.all.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={sections.mine ?? ''}
        onChange={(id) => sections.choose(id || undefined)}
      />
    )
  );
}

/** The same on a row of its own. */
export const SectionSwitch = ({sections}) =>
  sections?.all.length > 1 && (
    <TileRow>
      <SectionDropdown sections={sections} />
    </TileRow>
  );
