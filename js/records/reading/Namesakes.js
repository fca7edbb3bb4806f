import {distinct} from '../../utilities/Lists';
import {typeOf} from '../definitions/Definitions';
import {everyValuesOf} from '../history/EffectiveDated';

const namesOf = (record) => distinct(everyValuesOf(record).map(({name}) => name));

/** Sets `sharedNames` on each record whose type is `toldApartBy` something: those of its names that another one has. */
export async function markNamesakes({sql}, records) {
  const asked = records
    .filter(({type}) => typeOf(type).toldApartBy)
    .flatMap((record) => namesOf(record).map((name) => ({record, name})));
  if (asked.length > 0) {
    const shared = await sql(
      `SELECT asked.key AS place FROM json_each(?) AS asked WHERE EXISTS (
        SELECT 1 FROM record INDEXED BY record_by_name
        WHERE deleted_at IS NULL AND in_use IS NOT NULL AND record.type = asked.value ->> 0
          AND lower(data ->> 'name') = lower(asked.value ->> 1) AND record.id != asked.value ->> 2
      )`,
      [JSON.stringify(asked.map(({record, name}) => [record.type, name, record.id]))],
    );
    shared.map(({place}) => asked[place]).forEach(({record, name}) => (record.sharedNames ??= []).push(name));
  }
  return records;
}
