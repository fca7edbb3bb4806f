import {NavigationContainerRefContext, useNavigation} from '@react-navigation/native';
import {createContext, useContext, useMemo} from 'react';
import {isSignedOff} from '../records/definitions/SignOff';
import {useLab} from '../store/LabContext';
import {finishReadingAhead, readAhead} from '../store/ReadAhead';
import {wakeBeneath} from '../store/StoreInView';
import {partsOf, ScreensContext} from './Parts';

// A screen that takes longer to read opens all the same, and shows that it is loading.
const PATIENCE_MS = 150;

/** Tells a route whether it is waiting for the next one to be read. Meanwhile it takes no taps. */
export const Leaving = createContext(null);

// Route parameters cannot hold functions, so a form that owes someone its record carries a ticket.
const awaited = new Map();
let lastTicket = 0;

export function answerTicket(ticket, record) {
  awaited.get(ticket)?.(record);
  awaited.delete(ticket);
}

function waysBy(to, opens) {
  /** Opens a route that owes an answer, which it gives through `answerTicket`. */
  function ask(route, params, onAnswer) {
    const ticket = onAnswer && ++lastTicket;
    awaited.set(ticket, onAnswer);
    to(route, {...params, ticket});
  }

  const ways = {
    to,
    ask,
    open: (record) => to(opens[record.type] ?? 'Record', {id: record.editionId ?? record.id}),
    edit: (record, prefill) =>
      to(isSignedOff(record) ? 'FollowUp' : 'RecordForm', {type: record.type, id: record.id, prefill}),

    /** Opens a new record's form. `onSaved(record)` is called once the form has closed. */
    add: (type, prefill, onSaved) => ask('RecordForm', {type, prefill}, onSaved),

    /** Leads to where a task's or a problem's `entry` says that it is cleared or mended. */
    follow({route, params, open, edit, add, prefill}) {
      if (route) {
        return to(route, params);
      }
      if (open) {
        return ways.open(open);
      }
      return edit ? ways.edit(edit, prefill) : ways.add(add, prefill);
    },
  };
  return ways;
}

function createGo({navigation, root, lab, screens, setLeaving}) {
  const {readOnly} = lab;

  /** The arguments of `readAhead`, if the route's screen has a `readAhead({lab, read, readSlot}, params)`. */
  function readingOf(route, params) {
    const readScreen = (screens.views[route] ?? screens.editors[route])?.readAhead;
    function work(reader) {
      const readSlot = (name, about, props) =>
        Promise.all(partsOf(screens, {name, about, readOnly}).map(({Part}) => Part.readAhead?.(reader, props)));
      return readScreen({...reader, readSlot}, {...params, readOnly});
    }
    return readScreen && [lab, JSON.stringify([route, params]), work];
  }

  function prepare(route, params) {
    const reading = readingOf(route, params);
    if (reading) {
      readAhead(...reading);
    }
  }

  async function push(route, params) {
    const reading = readingOf(route, params);
    const underWay = reading && finishReadingAhead(...reading);
    if (underWay) {
      setLeaving(true);
      let timer;
      const impatient = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
      await Promise.race([underWay, impatient]);
      clearTimeout(timer);
      setLeaving(false);
    }
    // The second tap of a double tap finds this screen already out of focus.
    if (navigation.isFocused()) {
      navigation.push(route, {...params, readOnly});
    }
  }

  const going = waysBy((route, params) => {
    push(route, params);
  }, screens.opens);
  return {
    ...going,
    back: () => navigation.isFocused() && navigation.goBack(),

    readyBack: () => wakeBeneath(lab.store, root),

    /** The handlers of a control that leads where `lead(go)` does. Reading starts as the finger comes down. */
    link: (lead) => ({onPressIn: () => lead(waysBy(prepare, screens.opens)), onPress: () => lead(going)}),
  };
}

/** How screens reach each other. A screen opened from a read-only one is read-only too. */
export function useGo() {
  const navigation = useNavigation();
  const root = useContext(NavigationContainerRefContext);
  const lab = useLab();
  const screens = useContext(ScreensContext);
  const setLeaving = useContext(Leaving);
  return useMemo(
    () => createGo({navigation, root, lab, screens, setLeaving}),
    [navigation, root, lab, screens, setLeaving],
  );
}
