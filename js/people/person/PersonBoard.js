import {useTranslation} from 'react-i18next';
import {RecordBoard} from '../../form/RecordBoard';

/** The records of a type that are about a person, and not those in which they only assessed someone else. */
export function PersonBoard({person, of, name, most}) {
  const {t} = useTranslation();
  const about = {person: person.id};
  return (
    <RecordBoard
      title={t(`people.${name}.title`)}
      filter={{of, linkedTo: person.id, where: about}}
      within={person.name}
      most={most}
      emptyText={t(`people.${name}.empty`)}
      add={{label: t(`people.${name}.add`), type: of, prefill: about}}
    />
  );
}
