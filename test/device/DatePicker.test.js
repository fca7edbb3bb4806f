import {renderToStaticMarkup} from 'react-dom/server';
import {I18nextProvider} from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {DatePicker} from '../../js/device/DatePicker';
import {i18n} from '../../js/locale/Locale';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

test("the phone's picker opens on the field's time and passes on both answers", () => {
  const [value, chosen] = [new Date(2027, 0, 7, 7, 42), new Date(2027, 0, 6, 23, 5)];
  const [onConfirm, onCancel] = [jest.fn(), jest.fn()];
  renderToStaticMarkup(
    <I18nextProvider i18n={i18n}>
      <DatePicker visible mode="datetime" value={value} onConfirm={onConfirm} onCancel={onCancel} />
    </I18nextProvider>,
  );
  const [dialog] = DateTimePickerModal.mock.lastCall;

  dialog.onConfirm(chosen);
  dialog.onCancel();

  expect(dialog).toMatchObject({isVisible: true, mode: 'datetime', date: value, confirmTextIOS: 'Done'});
  expect(onConfirm.mock.calls).toEqual([[chosen]]);
  expect(onCancel).toHaveBeenCalledTimes(1);
});
