import {inTurn} from '../utilities/Jobs';
import {createBackups} from './Backups';
import {runPendingDeletions} from './PendingDeletions';
import {settleStaging} from './Rescue';

export const backupFeature = {
  // A backup holds the private detail that Inspection withholds.
  services: {backups: (lab) => (lab.readOnly ? undefined : createBackups(lab))},

  beforeOpen: (device) => inTurn(device, () => settleStaging(device)),

  async start(lab) {
    await Promise.allSettled([runPendingDeletions(lab)]);
  },
};
