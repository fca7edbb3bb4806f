import {migrations} from '../../database/Migrations';
import {openLab} from '../../js/Lab';
import {DATABASE_PATH} from '../../js/store/Database';
import {newPhone} from '../backup/Labs';

/** Opens a phone whose database holds these rows, as the first release wrote them. */
export async function openFirstReleaseLab(rowsByTable) {
  const device = newPhone();
  const {execute, close} = await device.database.open(DATABASE_PATH);
  for (const statement of [...migrations[0], 'PRAGMA user_version = 1']) {
    await execute(statement);
  }
  for (const [table, rows] of Object.entries(rowsByTable)) {
    for (const row of rows) {
      await execute(`INSERT INTO ${table} VALUES (${row.map(() => '?')})`, row);
    }
  }
  await close();
  return openLab(device);
}
