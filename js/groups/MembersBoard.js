import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {PickerSheet} from '../controls/PickerSheet';
import {RecordBoard} from '../form/RecordBoard';
import {nameOf, textOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {useLab, useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {distinct} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';

const readDevices = async ({records}) =>
  records.link(await records.find({of: 'equipment', inUse: true, oldestFirst: true, withoutLinks: true}));

const idsOf = (devices) => devices.map(({id}) => id);

function MemberButtons({group, devices, members}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt, confirm, toast} = useFeedback();
  const [chosen, setChosen] = useState(null);
  const had = idsOf(members);
  const name = members[0]?.values.name;
  const namesakes = devices.filter(({values}) => !values.group && values.name === name);

  async function change(wanted) {
    setChosen(null);
    const counts = {
      joining: wanted.filter((id) => !had.includes(id)).length,
      leaving: had.filter((id) => !wanted.includes(id)).length,
    };
    const sentences = Object.entries(counts).flatMap(([key, count]) =>
      count > 0 ? t(`groups.members.${key}`, {count}) : [],
    );
    const question = {title: nameOf(group), message: sentences.join(' '), confirmLabel: t('common.save')};
    if (sentences.length > 0 && (await confirm(question))) {
      await lab.groups.setMembers(group.id, {devices: wanted});
      toast(t('common.saved'));
    }
  }

  const optionOf = (device) => ({
    value: device.id,
    label: joinParts(device.values.name, device.values.assetNo),
    detail: device.values.location,
    chip: device.values.group && !had.includes(device.id) && {tone: 'neutral', label: textOf(device, 'group')},
  });
  return (
    <>
      <Button kind="text" icon="playlist-check" label={t('groups.members.choose')} onPress={() => setChosen(had)} />
      {namesakes.length > 0 && (
        <Button
          kind="text"
          icon="playlist-plus"
          label={t('groups.members.addNamesakes', {count: namesakes.length, name})}
          onPress={() => attempt(() => change([...had, ...idsOf(namesakes)]))}
        />
      )}
      <PickerSheet
        multiple
        visible={Boolean(chosen)}
        title={t('groups.members.choose')}
        options={distinct([...members, ...devices]).map(optionOf)}
        value={chosen}
        onChange={setChosen}
        onClose={() => attempt(() => change(chosen))}
        emptyText={t('groups.members.noDevices')}
      />
    </>
  );
}

export function MembersBoard({record: group}) {
  const {t} = useTranslation();
  const readOnly = useReadOnly();
  const devices = useLabQuery((lab) => lab.read(readDevices));
  const members = devices?.filter(({values}) => values.group === group.id);
  return (
    devices && (
      <RecordBoard
        problemsFirst
        title={t('groups.members.title', {count: members.length})}
        filter={{of: 'equipment', linkedTo: group.id, inUse: true, oldestFirst: true}}
        emptyText={t('groups.members.empty')}
        most={3}>
        {!readOnly && !isInactive(group) && <MemberButtons group={group} devices={devices} members={members} />}
      </RecordBoard>
    )
  );
}
