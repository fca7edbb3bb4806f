import {useTranslation} from 'react-i18next';
import {ItemCard} from '../controls/ItemCard';
import {RecordBoard} from '../form/RecordBoard';
import {nameOf, textOf} from '../records/definitions/Describe';
import {isInactive, masterOf} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {useLabState} from '../store/LabContext';
import {SHARED_TYPES} from './Copies';
import {GROUP, sopHolderOf} from './Groups';
import {MembersBoard} from './MembersBoard';

const SHARED = SHARED_TYPES.map(({id}) => id);

function SharedBoards({record: group}) {
  const {t} = useTranslation();
  return SHARED_TYPES.map(({id: type, category}) => (
    <RecordBoard
      key={type}
      title={t(`groups.shared.${category}.title`)}
      filter={{of: type, linkedTo: group.id, inUse: true, asListed: true}}
      emptyText={t(`groups.shared.${category}.empty`)}
      add={!isInactive(group) && {label: t(`groups.shared.${category}.add`), type, prefill: {group: group.id}}}
    />
  )).reverse();
}

function CopiesBoard({record: {id, type, values}}) {
  const {t} = useTranslation();
  const filter = {of: type, linkedTo: id, oldestFirst: true};
  return (
    Boolean(values.group) && (
      <RecordBoard
        problemsFirst
        title={t('groups.copies')}
        filter={filter}
        emptyText={t('groups.members.empty')}
        most={3}
      />
    )
  );
}

function MasterLink({record}) {
  const master = masterOf(record);
  const {t} = useTranslation();
  return (
    Boolean(master) && (
      <LinkCard
        icon="devices"
        title={t('groups.sharedBy', {group: textOf(master, 'group')})}
        subtitle={t('groups.sameForAll')}
        to="Record"
        params={{id: master.id}}
      />
    )
  );
}

function GroupSop({record: device}) {
  const {t} = useTranslation();
  const go = useGo();
  const holder = sopHolderOf(device);
  return (
    holder !== device && (
      <ItemCard
        chevron
        icon="file-document-outline"
        title={textOf(holder, 'sop')}
        subtitle={t('groups.sharedBy', {group: nameOf(holder)})}
        {...go.link((way) => way.open(holder.links.sop))}
      />
    )
  );
}

function GroupsLink() {
  const {t} = useTranslation();
  const hasGroups = useLabState((state) => state.counts[GROUP] > 0);
  return (
    hasGroups && (
      <LinkCard
        icon="devices"
        title={t('groups.title')}
        subtitle={t('groups.hint')}
        to="Records"
        params={{category: GROUP}}
      />
    )
  );
}

export const groupsScreens = {
  parts: [
    {slot: 'list', for: ['equipment', 'qc_series'], Part: GroupsLink},
    {slot: 'record', for: GROUP, Part: MembersBoard},
    {slot: 'record', for: GROUP, Part: SharedBoards},
    {slot: 'record', for: 'equipment', Part: GroupSop},
    {slot: 'record.top', for: SHARED, Part: MasterLink},
    {slot: 'record', for: SHARED, Part: CopiesBoard},
  ],
};
