import {createContext, useCallback, useContext, useMemo, useState} from 'react';
import {DeviceContext} from '../utilities/DeviceContext';
import {logError} from '../utilities/ErrorLog';
import {AskDialog, ConfirmDialog, ErrorDialog} from './Dialogs';
import {Toast} from './Toast';

const FeedbackContext = createContext(null);

/**
 * - `toast(text)`
 * - `confirm({title, message, confirmLabel, cancelLabel, danger})` resolves to true or false. With an `otherLabel` it has
 *   a third button, which gives `'other'`.
 * - `ask({title, message, label, confirmLabel, danger, initial, onSubmit})` resolves to the text, or null if cancelled.
 * - `open(Dialog, props)` resolves to what the dialog passes to `onAnswer`.
 * - `attempt(work)` resolves to the work's result, or to undefined after showing any error but the user's own refusal.
 */
export const useFeedback = () => useContext(FeedbackContext);

export function FeedbackProvider({children}) {
  const device = useContext(DeviceContext);
  const [dialogs, setDialogs] = useState([]);
  const [notice, setNotice] = useState(null);
  const clearNotice = useCallback(() => setNotice(null), []);

  const feedback = useMemo(() => {
    let lastId = 0;

    const open = (Dialog, props) =>
      new Promise((resolve) => {
        const id = ++lastId;
        function onAnswer(answer) {
          setDialogs((shown) => shown.filter((dialog) => dialog.id !== id));
          resolve(answer);
        }
        setDialogs((shown) => [...shown, {id, Dialog, props: {...props, onAnswer}}]);
      });

    return {
      toast: (text) => setNotice({id: ++lastId, text}),
      open,
      confirm: (question) => open(ConfirmDialog, question),
      ask: (question) => open(AskDialog, question),
      async attempt(work) {
        try {
          return await work();
        } catch (error) {
          if (!error.wasDeclined) {
            logError(device, 'action', error);
            open(ErrorDialog, {error});
          }
          return undefined;
        }
      },
    };
  }, [device]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {dialogs.map(({id, Dialog, props}) => (
        <Dialog key={id} {...props} />
      ))}
      {notice && <Toast key={notice.id} text={notice.text} onGone={clearNotice} />}
    </FeedbackContext>
  );
}
