import {targetOfTest} from '../records/definitions/Conditions';

/** A blank target is the test's own. An edit finds it blank again, so it follows a corrected test or priority. */
export const targetFromTest = (scope, record) => ({targetMin: record.values.targetMin ?? targetOfTest(record)});
