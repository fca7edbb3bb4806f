const TARGET_KEYS = {routine: 'tatRoutineMin', urgent: 'tatUrgentMin'};

const targetOf = (test, {priority}) => test?.values[TARGET_KEYS[priority]];

/** A blank target is the test's own. It follows a corrected test or priority, while one that was typed stays. */
export async function targetFromTest({records}, {values, links}, previous) {
  const was = previous?.values ?? {};
  if (was.test === values.test && was.priority === values.priority) {
    return undefined;
  }
  const inherited = was.test && targetOf(await records.get(was.test, {withoutLinks: true}), was);
  return values.targetMin && values.targetMin !== inherited ? undefined : {targetMin: targetOf(links.test, values)};
}
