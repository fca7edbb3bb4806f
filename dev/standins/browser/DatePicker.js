import moment from 'moment';
import {createPortal} from 'react-dom';

const MODES = {
  date: {title: 'Choose a day', type: 'date', format: 'YYYY-MM-DD', max: '9999-12-31'},
  datetime: {
    title: 'Choose a day and time',
    type: 'datetime-local',
    format: 'YYYY-MM-DDTHH:mm',
    max: '9999-12-31T23:59',
  },
};

const showModal = (dialog) => dialog?.showModal();
// React passes a portal's events up to the control that opened it.
const keepInside = (event) => event.stopPropagation();

export function DatePicker({visible, mode, value, onConfirm, onCancel}) {
  if (!visible) {
    return null;
  }
  const {title, type, format, max} = MODES[mode];

  function submit(event) {
    event.preventDefault();
    onConfirm(moment(event.target.elements.date.value, format).toDate());
  }

  return createPortal(
    <dialog
      ref={showModal}
      className="date-picker"
      aria-label={title}
      onCancel={() => onCancel()}
      onClick={keepInside}
      onKeyDown={keepInside}>
      <form onSubmit={submit}>
        <h2>{title}</h2>
        <label>
          Date
          <input name="date" type={type} max={max} defaultValue={moment(value.getTime()).format(format)} required />
        </label>
        <div className="actions">
          <button type="button" onClick={() => onCancel()}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </div>
      </form>
    </dialog>,
    document.body,
  );
}
