import {allTypes} from '../definitions/Definitions';

const TYPES = allTypes.filter(({toldApartBy}) => toldApartBy).map(({id}) => `'${id}'`);
const NAME = "coalesce(period.value ->> 'name', record.data ->> 'name')";

/** For a `record` whose type is `toldApartBy` something: those of its names, past or present, that another one has. */
export const SHARED_NAMES = `CASE WHEN record.type IN (${TYPES}) THEN json((
  SELECT nullif(json_group_array(${NAME}), '[]') FROM json_each(coalesce(record.data -> 'periods', '[{}]')) AS period
  WHERE EXISTS (
    SELECT 1 FROM record AS other INDEXED BY record_by_name
    WHERE other.deleted_at IS NULL AND other.in_use IS NOT NULL AND other.type = record.type
      AND lower(other.data ->> 'name') = lower(${NAME}) AND other.seq != record.seq
  )
)) END`;
