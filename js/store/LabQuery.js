import {useNavigation} from '@react-navigation/native';
import {createContext, useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {createStore, useStore} from 'zustand';
import {useLab} from './LabContext';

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
function useAnswer(load, key, isPaused) {
  const lab = useLab();
  const navigation = useNavigation();
  const isLast = useContext(ReadsLast);
  // React draws a store's change at once, so an answer that needs no statement shares a frame with its question.
  const [answers] = useState(() => createStore(() => ({})));
  const answer = useStore(answers);
  const answeredRevision = useEffectEvent(() => answer.key === key && answer.revision);
  const read = useEffectEvent(async () => load(lab, answer.key === key ? answer.data : undefined));

  useEffect(() => {
    if (isPaused) {
      return undefined;
    }
    let wanted = answeredRevision();
    let timer;

    function ask() {
      const {revision} = lab.store.getState();
      if (revision !== wanted && (navigation.isFocused() || !answers.getState().key)) {
        wanted = revision;
        const isWanted = () => revision === wanted && revision === lab.store.getState().revision;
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
    const stops = [lab.store.subscribe(askSoon), navigation.addListener('focus', askSoon)];
    return () => {
      wanted = null;
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [lab, navigation, answers, key, isPaused, isLast]);

  if (answer.error) {
    throw answer.error;
  }
  return [answer, answers.setState];
}

/** What `load(lab)` gives, read again after every change to the lab. Undefined until it has answered for `inputs`. */
export function useLabQuery(load, inputs = []) {
  const key = JSON.stringify(inputs);
  const [answer] = useAnswer((lab) => load(lab), key);
  return answer.key === key ? answer.data : undefined;
}

/** As useLabQuery, but the last answer stays while the next loads: for inputs that change with each key. */
export const useSteadyLabQuery = (load, inputs, isPaused) =>
  useAnswer((lab) => load(lab), JSON.stringify(inputs), isPaused)[0].data;

const joined = (pages, page) => ({...pages, items: [...pages.items, ...page.items], next: page.next});

/**
 * A list that `loadPage(lab, cursor)` gives a page at a time, as `{items, next}`. The last list stays in view while
 * one for new `inputs` loads, and a change to the lab reloads as far as the user had scrolled.
 */
export function useLabPages(loadPage, inputs) {
  const lab = useLab();
  const key = JSON.stringify(inputs);
  const extended = useRef(null);
  const [answer, setAnswer] = useAnswer(async (_, shown) => {
    let pages = await loadPage(lab);
    while (pages.next && pages.items.length < shown?.items.length) {
      pages = joined(pages, await loadPage(lab, pages.next));
    }
    return pages;
  }, key);

  function loadMore() {
    if (answer.key === key && answer.data.next && extended.current !== answer) {
      extended.current = answer;
      loadPage(lab, answer.data.next).then(
        (page) => setAnswer((now) => (now === answer ? {...answer, data: joined(answer.data, page)} : now)),
        (error) => setAnswer({error}),
      );
    }
  }

  return {...answer.data, listKey: answer.key, loadMore};
}
