import {hasExceptions} from '../../../js/monthEnd/Sheets';
import {addMonths, startOfMonth} from '../../../js/utilities/Dates';

/** Each month is signed on the fifth of the next. */
export const monthEndChapter = {
  async eachDay({lab, staff, day}) {
    if (day.endsWith('-05')) {
      const {operator} = lab.store.getState();
      const sheets = await lab.monthEnd.sheets(addMonths(startOfMonth(day), -1));
      await lab.operators.switchTo(staff.maya.id);
      await lab.monthEnd.sign(sheets.filter(hasExceptions), {
        comment: 'Followed up with the bench. No result was affected.',
      });
      await lab.monthEnd.sign(sheets.filter((sheet) => !hasExceptions(sheet)));
      await lab.operators.switchTo(operator.id);
    }
  },
};
