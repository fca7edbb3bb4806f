import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {useFeedback} from '../../controls/Feedback';
import {formatInstant} from '../../locale/Formats';
import {useLab, useLabState} from '../../store/LabContext';

/** When and why an operator's PIN was last cleared. Until they have read it, it asks them to. */
export function ClearingNotice({owner}) {
  const {t} = useTranslation();
  const {pins} = useLab();
  const {attempt} = useFeedback();
  const clearing = useLabState((state) => state.pins[owner.id]?.clearing);
  const witness = useLabState((state) => state.operators.find(({id}) => id === clearing?.witnessId)?.name);
  const isOwn = useLabState((state) => state.operator.id === owner.id);
  if (!clearing) {
    return null;
  }
  const isToRead = isOwn && !clearing.isRead;
  const account = t(`pins.clearing.${witness ? 'witnessed' : 'unwitnessed'}`, {witness, reason: clearing.reason});
  return (
    <Banner
      tone={clearing.isRead ? 'info' : 'warning'}
      title={t('pins.clearing.title', {name: owner.name, when: formatInstant(clearing.at)})}
      message={isToRead ? `${account}\n${t('pins.clearing.advice')}` : account}
      action={isToRead && {label: t('pins.clearing.read'), onPress: () => attempt(pins.markClearingRead)}}
    />
  );
}

/** The Workbench tells the owner, and tells everyone of a PIN that was cleared past its witnesses. */
export function UnreadClearings() {
  const operators = useLabState((state) => state.operators);
  const pins = useLabState((state) => state.pins);
  const currentId = useLabState((state) => state.operator.id);

  function isNews({id, active}) {
    const clearing = pins[id]?.clearing;
    return active && clearing && !clearing.isRead && (id === currentId || clearing.isAlone);
  }

  return operators.filter(isNews).map((owner) => <ClearingNotice key={owner.id} owner={owner} />);
}
