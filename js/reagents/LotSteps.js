const ACCEPTANCE = ['accepted', 'acceptBasis', 'differencePct', 'allowedPct', 'acceptNote'];

/** The steps of a lot's life: the fields that each asks for, and what it sets on a given day. */
export const LOT_STEPS = {
  accept: {keys: ACCEPTANCE, valuesOn: () => ({accepted: 'accepted'})},
  acceptCompared: {keys: ['accepted', 'acceptBasis', 'acceptNote'], valuesOn: () => ({accepted: 'accepted'})},
  reject: {keys: ['accepted', 'acceptNote'], valuesOn: () => ({accepted: 'rejected', acceptNote: null})},
  open: {keys: ['openedOn', 'openLifeDays'], valuesOn: (day) => ({openedOn: day})},
  finish: {keys: ['finishedOn', 'note'], valuesOn: (day) => ({finishedOn: day})},
};

export const STAGES = ['received', 'accepted', 'opened', 'finished'];

/** The index, in STAGES, of the last stage that a lot reached without skipping one. */
export function stageOf({values: {accepted, openedOn, finishedOn}}) {
  return [accepted === 'accepted', openedOn, finishedOn, false].findIndex((isReached) => !isReached);
}

/** What can be done with a lot that is still in stock. The usual step comes last. */
export function nextSteps({values: {accepted, openedOn, expired}}) {
  if (accepted === 'accepted') {
    return ['reject', openedOn || expired ? 'finish' : 'open'];
  }
  return expired ? ['reject'] : ['reject', 'accept'];
}
