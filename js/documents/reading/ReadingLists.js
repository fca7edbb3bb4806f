import {listStaff} from '../../people/Staff';
import {readSections} from '../../sections/Sections';

/** A Map from each document that names some sections or people to their ids, as one text. */
async function namedByDocument({sql}) {
  const rows = await sql(
    `SELECT data ->> 'document' AS id, group_concat(coalesce(data ->> 'readerSection', data ->> 'person')) AS named
    FROM record INDEXED BY record_by_time WHERE type = 'document_reader' AND deleted_at IS NULL GROUP BY 1`,
  );
  return new Map(rows.map(({id, named}) => [id, named]));
}

/**
 * The one rule for who must read what. Gives `listOf(document)`: `{kind, ids, operators}`. The kind is `everyone`,
 * `sections`, `people` or `nobody`, `ids` are the sections or people named, and `operators` those of them who are on the
 * staff today. Documents with the same readers share one list. Given a `readerId`, it considers nobody else.
 */
export async function readReadingLists(scope, readerId) {
  const staff = (await listStaff(scope, readerId)).filter(({isOnStaff}) => isOnStaff).map(({operator}) => operator);
  const sections = await readSections(scope);
  const named = await namedByDocument(scope);
  const lists = new Map();

  function list(kind, idsText) {
    const key = `${kind} ${idsText}`;
    if (!lists.has(key)) {
      const ids = idsText?.split(',') ?? [];
      const isListed = ({id}) => kind === 'everyone' || ids.includes(id) || ids.includes(sections.ofPerson(id));
      lists.set(key, {kind, ids, operators: staff.filter(isListed)});
    }
    return lists.get(key);
  }

  return function listOf(document) {
    if (document.values.readers) {
      return list(document.values.readers, named.get(document.id));
    }
    const section = sections.of(document);
    return list(section ? 'sections' : 'everyone', section);
  };
}

/** Whether a list that is meant to have readers has none, as when nobody belongs to its section. */
export const reachesNobody = ({kind, operators}) => kind !== 'nobody' && operators.length === 0;
