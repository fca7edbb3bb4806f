import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

export function DatePicker({visible, mode, value, onConfirm, onCancel}) {
  const {t} = useTranslation();

  // On Android a new date resets the open dialog, so it keeps the date that it opened with.
  const [opening, setOpening] = useState({visible, value});
  if (opening.visible !== visible) {
    setOpening({visible, value});
  }

  // It also keeps the callbacks that it opened with.
  const latest = useRef({onConfirm, onCancel});
  useEffect(() => {
    latest.current = {onConfirm, onCancel};
  });

  return (
    <DateTimePickerModal
      isVisible={visible}
      mode={mode}
      date={opening.value}
      is24Hour
      locale="en_GB"
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      onConfirm={(date) => latest.current.onConfirm(date)}
      onCancel={() => latest.current.onCancel()}
    />
  );
}
