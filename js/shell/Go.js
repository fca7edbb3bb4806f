import {useNavigation} from '@react-navigation/native';
import {useContext, useMemo} from 'react';
import {isSignedOff} from '../records/definitions/SignOff';
import {useReadOnly} from '../store/LabContext';
import {ScreensContext} from './Parts';

// Route parameters cannot hold functions, so a form that owes someone its record carries a ticket.
const awaited = new Map();
let lastTicket = 0;

export function answerTicket(ticket, record) {
  awaited.get(ticket)?.(record);
  awaited.delete(ticket);
}

/** How screens reach each other. A screen opened from a read-only one is read-only too. */
export function useGo() {
  const navigation = useNavigation();
  const readOnly = useReadOnly();
  const {opens} = useContext(ScreensContext);

  return useMemo(() => {
    // The second tap of a double tap finds this screen already out of focus.
    function to(route, params) {
      if (navigation.isFocused()) {
        navigation.push(route, {...params, readOnly});
      }
    }

    /** Opens a route that owes an answer, which it gives through `answerTicket`. */
    function ask(route, params, onAnswer) {
      const ticket = onAnswer && ++lastTicket;
      awaited.set(ticket, onAnswer);
      to(route, {...params, ticket});
    }
    return {
      to,
      ask,
      back: () => navigation.isFocused() && navigation.goBack(),
      open: (record) => to(opens[record.type] ?? 'Record', {id: record.editionId ?? record.id}),
      edit: (record, prefill) =>
        to(isSignedOff(record) ? 'FollowUp' : 'RecordForm', {type: record.type, id: record.id, prefill}),

      /** Opens a new record's form. `onSaved(record)` is called once the form has closed. */
      add: (type, prefill, onSaved) => ask('RecordForm', {type, prefill}, onSaved),
    };
  }, [navigation, readOnly, opens]);
}
