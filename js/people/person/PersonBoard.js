import {RecordBoard} from '../../form/RecordBoard';
import {t} from '../../locale/Locale';
import {mapProps} from '../../shell/Parts';

/** The records of a type that are about a person, and not those in which they only assessed someone else. */
export const PersonBoard = mapProps(RecordBoard, ({person, of, name, most}) => {
  const about = {person: person.id};
  return {
    title: t(`people.${name}.title`),
    filter: {of, linkedTo: person.id, where: about},
    within: person.name,
    most,
    emptyText: t(`people.${name}.empty`),
    add: {label: t(`people.${name}.add`), type: of, prefill: about},
  };
});
