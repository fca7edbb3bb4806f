import {createContext, useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {createStore, useStore} from 'zustand';
import {RouteStore, useLab} from './LabContext';
import {askedAhead} from './ReadAhead';

/** True where queries wait for the others that are under way. */
export const ReadsLast = createContext(false);

let underWay = Promise.resolve();

function inTurn(read, isLast) {
  if (isLast) {
    return underWay.then(read);
  }
  const reading = read();
  underWay = Promise.allSettled([underWay, reading]).then(() => {});
  return reading;
}

/**
 * The latest answer, `{key, data}`. A screen that is out of view reads nothing again until it is back. Only an answer
 * draws it again: leaving it does not, and nor does a change to the lab.
 */
function useAnswer(load, inputs, {isPaused, extend} = {}) {
  const lab = useLab();
  const key = JSON.stringify(inputs);
  const store = useContext(RouteStore);
  const isLast = useContext(ReadsLast);
  // React draws a store's change at once, so an answer that needs no statement shares a frame with its question.
  const [answers] = useState(() => createStore(() => askedAhead(lab, load, key)?.answer ?? {}));
  const answer = useStore(answers);
  const answeredRevision = useEffectEvent(() => answer.key === key && answer.revision);
  const read = useEffectEvent(async () => {
    const data = await (askedAhead(lab, load, key)?.reading ?? load(lab, ...inputs));
    return extend && answer.key === key ? extend(data, answer.data) : data;
  });

  useEffect(() => {
    if (isPaused) {
      return undefined;
    }
    let wanted = answeredRevision();
    let timer;

    function ask() {
      const {revision} = store.getState();
      if (revision !== wanted && (store.isInView() || !answers.getState().key)) {
        wanted = revision;
        const isWanted = () => revision === wanted && revision === store.getState().revision;
        inTurn(read, isLast).then(
          (data) => isWanted() && answers.setState({key, revision, data}),
          (error) => isWanted() && answers.setState({error}),
        );
      }
    }

    // It waits for whatever else the same change draws, so that `load` has the newest properties.
    function askSoon() {
      clearTimeout(timer);
      timer = setTimeout(ask);
    }

    ask();
    const stop = store.subscribe(askSoon);
    return () => {
      wanted = null;
      clearTimeout(timer);
      stop();
    };
  }, [lab, store, answers, key, isPaused, isLast]);

  if (answer.error) {
    throw answer.error;
  }
  return {answer, isCurrent: answer.key === key, setAnswer: answers.setState};
}

/** What `load(lab, ...inputs)` gives, read again after every change to the lab. Undefined until it has answered. */
export function useLabQuery(load, inputs = []) {
  const {answer, isCurrent} = useAnswer(load, inputs);
  return isCurrent ? answer.data : undefined;
}

/** As useLabQuery, but the last answer stays while the next loads: for inputs that change with each key. */
export const useSteadyLabQuery = (load, inputs, isPaused) => useAnswer(load, inputs, {isPaused}).answer.data;

/** As useSteadyLabQuery, until an answer `isFinal`. That one stays, whatever changes. */
export function useLabQueryUntil(isFinal, load, inputs) {
  const [final, setFinal] = useState();
  const data = useSteadyLabQuery(load, inputs, Boolean(final));
  if (!final && data && isFinal(data)) {
    setFinal(data);
  }
  return final ?? data;
}

const joined = (pages, page) => ({...pages, items: [...pages.items, ...page.items], next: page.next});

/**
 * A list that `loadPage(lab, ...inputs, cursor)` gives a page at a time, as `{items, next}`. The last list stays in view
 * while one for new `inputs` loads, and a change to the lab reloads as far as the user had scrolled.
 */
export function useLabPages(loadPage, inputs) {
  const lab = useLab();
  const extended = useRef(null);
  const pageAfter = ({next}) => loadPage(lab, ...inputs, next);

  async function extend(first, shown) {
    let pages = first;
    while (pages.next && pages.items.length < shown.items?.length) {
      pages = joined(pages, await pageAfter(pages));
    }
    return pages;
  }

  const {answer, isCurrent, setAnswer} = useAnswer(loadPage, inputs, {extend});

  function loadMore() {
    if (isCurrent && answer.data.next && extended.current !== answer) {
      extended.current = answer;
      pageAfter(answer.data).then(
        (page) => setAnswer((now) => (now === answer ? {...answer, data: joined(answer.data, page)} : now)),
        (error) => setAnswer({error}),
      );
    }
  }

  return {...answer.data, listKey: answer.key, loadMore};
}
