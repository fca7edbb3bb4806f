const DAYS_AGO = 2;
const PASSPHRASE = 'the demo lab’s backup';

export const backupChapter = {
  async eachDay({lab: {backups}, daysAgo}) {
    if (daysAgo === DAYS_AGO) {
      await backups.save(await backups.make({passphrase: PASSPHRASE, repeated: PASSPHRASE}));
    }
  },
};
