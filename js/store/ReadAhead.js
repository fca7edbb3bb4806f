// A finger that stays down for longer, or that went on to scroll, leaves answers that the time of day may have outdated.
const FRESH_MS = 2000;

const latestOf = new WeakMap();

function current(lab) {
  const latest = latestOf.get(lab);
  const {revision, draftChanges} = lab.store.getState();
  const isUnchanged = latest?.revision === revision && latest.draftChanges === draftChanges;
  return isUnchanged && Math.abs(lab.device.clock.now() - latest.begunAt) < FRESH_MS ? latest : undefined;
}

/**
 * Starts on what is about to be drawn, so that it is drawn once, whole. `work({lab, read})` calls `read(load, inputs)`
 * as the components will call useLabQuery. A failure is forgotten, so that they, and Try again, ask afresh.
 */
export function readAhead(lab, purpose, work) {
  const {revision, draftChanges} = lab.store.getState();
  const ahead = {purpose, revision, draftChanges, begunAt: lab.device.clock.now(), asked: []};
  function read(load, inputs = []) {
    const asked = {load, key: JSON.stringify(inputs), reading: (async () => load(lab, ...inputs))()};
    ahead.asked.push(asked);
    asked.reading.catch(() => (ahead.asked = ahead.asked.filter((one) => one !== asked)));
    return asked.reading.then((data) => {
      asked.answer = {key: asked.key, revision: ahead.revision, data};
      return data;
    });
  }
  ahead.underWay = Promise.allSettled([(async () => work({lab, read}))()]).then(() => delete ahead.underWay);
  latestOf.set(lab, ahead);
  return ahead;
}

/** A promise of the end of the reading for this purpose, unless it has ended. Reading that has begun serves once. */
export function finishReadingAhead(lab, purpose, work) {
  const begun = current(lab);
  const ahead = begun?.purpose === purpose ? begun : readAhead(lab, purpose, work);
  ahead.purpose = undefined;
  return ahead.underWay;
}

/** `{reading, answer}`, if that was asked ahead and nothing has changed since. The `answer` may be yet to come. */
export const askedAhead = (lab, load, key) => current(lab)?.asked.find((one) => one.load === load && one.key === key);
