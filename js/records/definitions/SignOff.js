import {dayOf} from '../../utilities/Dates';
import {typeOf} from './Definitions';
import {holds, valueOf} from './Values';

export const signOffOf = (record) => typeOf(record.type).signOff;

/** Whether a record says all that is signed for. Saving it so is what signs it. */
export function isFinished(record) {
  const signOff = signOffOf(record);
  return Boolean(signOff) && (!signOff.when || holds(signOff.when, record));
}

export const isWithdrawn = ({values}) => Boolean(values.isWithdrawn);

export const isSignedOff = (record) => isFinished(record) && !isWithdrawn(record);

export const wasEverSignedOff = (record) => isSignedOff(record) || Boolean(record.values.withdrawnAt);

export const signerKeyOf = (record) => signOffOf(record)?.signer;

export const signerOf = (record) => valueOf(record, signerKeyOf(record));

/** The first release kept no time of signing. */
export const signedAtOf = ({values, createdAt}) => values.signedAt ?? createdAt;

export const signedOnOf = ({values, createdDay}) => (values.signedAt ? dayOf(values.signedAt) : createdDay);

/** Whether an audit row gave its record's present signature, or an earlier one. */
export const isSigning = ({action, diff}) => action === 'create' || action === 'sign' || Boolean(diff.signedAt?.[1]);
