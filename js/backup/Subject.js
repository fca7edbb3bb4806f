import {inTurn} from '../utilities/Jobs';
import {createBackups} from './Backups';
import {settleStaging} from './Rescue';
import {sweepUnwanted} from './Unwanted';

export const backupSubject = {
  // A backup holds the private detail that Inspection withholds.
  services: {backups: (lab) => (lab.readOnly ? undefined : createBackups(lab))},

  beforeOpen: (device) => inTurn(device, () => settleStaging(device)),

  async start(lab) {
    await Promise.allSettled([sweepUnwanted(lab)]);
  },
};
