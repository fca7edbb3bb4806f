const HANDOVERS = [
  'Quiet shift. All QC accepted and nothing outstanding.',
  'Two add-on requests from Ward 5 are in the green rack, waiting for the written request.',
  'Wash solution on analyser A is low. A new bottle is at room temperature on the bench.',
  'The courier was 40 minutes late. Clinic specimens are spun and in the fridge.',
  'Three haemolysed potassiums from Emergency. The charge nurse knows and is recollecting.',
];

const LAST_HANDOVER =
  'Troponin reagent on analyser B has about 30 tests left; the next pack is in reagent fridge 1.\n' +
  'Intensive care will send a repeat potassium. Please phone the result.';

const WORK = [
  'Restocked tubes and pipette tips at specimen reception.',
  'Changed the label roll in the reception printer.',
  'Deionised water supply checked after the estates team’s visit.',
  'Showed the new porter the specimen drop-off and the spill kit.',
  'Counted reagent stock for this week’s order.',
];

const DAYS_KEPT = 60;

export const shiftsChapter = {
  async eachDay({lab, staff, day, daysAgo, at}) {
    if (daysAgo > DAYS_KEPT) {
      return;
    }
    const bench = [staff.jun, staff.rita, staff.omar, staff.elin];
    const inTurn = (list, offset = 0) => list[(DAYS_KEPT - daysAgo + offset) % list.length];
    const entries = [
      {text: inTurn(WORK), occurredAt: at(7, 50)},
      {text: inTurn(WORK, 2), occurredAt: at(11, 20)},
    ];
    const notes = daysAgo === 0 ? LAST_HANDOVER : inTurn(HANDOVERS);
    await lab.write(
      async (scope) => {
        await scope.addMany('work_log', entries);
        await scope.add('handover', {shiftDate: day, toOperator: inTurn(bench, 1).id, notes, occurredAt: at(15, 30)});
      },
      {operatorId: inTurn(bench).id},
    );
  },
};
