import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemCard} from '../controls/ItemCard';
import {Sheet} from '../controls/Sheet';
import {Text} from '../controls/Text';
import {nounOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';

/** Opens a finding's record or the form that mends it. A gap in the past first offers the ways to explain it. */
export function FindingCard({finding}) {
  const {title, detail, item, form, record, review, nonconformity, aside} = finding;
  const {t} = useTranslation();
  const go = useGo();
  const [isChoosing, setChoosing] = useState(false);
  const openForm = ({type, prefill}) => go.add(type, prefill);

  function open() {
    if (nonconformity) {
      return setChoosing(true);
    }
    if (item) {
      return go.follow(item.task.entry([item]));
    }
    return form ? openForm(form) : go.open(record);
  }

  const way = (icon, words, follow) => (
    <ItemCard
      icon={icon}
      title={words}
      chevron
      onPress={() => {
        setChoosing(false);
        follow();
      }}
    />
  );

  return (
    <>
      <ItemCard
        icon={form ? 'folder-alert-outline' : 'alert-circle-outline'}
        title={title}
        subtitle={detail}
        tone={form ? 'todo' : 'problem'}
        chevron
        action={aside && {icon: aside.icon, label: aside.label, onPress: () => go.add(aside.add, aside.prefill)}}
        onPress={open}
      />
      {isChoosing && (
        <Sheet visible title={title} onClose={() => setChoosing(false)}>
          <Text>{detail}</Text>
          <Text muted>{t('gaps.past.explanation')}</Text>
          {review && way('file-sign', t('gaps.past.review'), () => go.to('MonthSheet', {sheets: [review]}))}
          {way('alert-octagon-outline', t('gaps.past.raise'), () => openForm(nonconformity))}
          {way('open-in-app', t('gaps.past.open', {name: nounOf(record)}), () => go.open(record))}
        </Sheet>
      )}
    </>
  );
}
