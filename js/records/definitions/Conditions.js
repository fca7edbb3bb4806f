export const conditions = {
  closingAfterHalt: ({values}) => Boolean(values.closedOn && values.workHalted),
  hasRuleHits: ({values}) => values.violations?.length > 0,
  lotOutOfUse: ({values}) => Boolean(values.finishedOn) || values.accepted === 'rejected',
  namesNoTestOrDevice: ({values}) => !values.test && !values.device,
};
