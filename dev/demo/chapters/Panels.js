import {panelFrom} from '../Checklists';

const BEGUN_DAYS_AGO = 2;

/** A rapid test that the lab has just taken on, and has yet to use. */
export const panelsChapter = {
  async eachDay(story) {
    const {lab, daysAgo} = story;
    if (daysAgo === BEGUN_DAYS_AGO) {
      await lab.records.add('qc_panel', {...panelFrom('Rapid test'), analyte: 'Urine hCG', due: 'when_used'});
    }
  },
};
