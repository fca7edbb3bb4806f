import {useState} from 'react';
import {errorText, t} from '../locale/Locale';
import {Banner} from './Banner';
import {useBusyPress} from './BusyPress';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {TextField} from './TextField';

export function ConfirmDialog({title, message, danger, busy, onAnswer, children, ...labels}) {
  const {confirmLabel, cancelLabel, otherLabel} = labels;

  function decline() {
    if (!busy) {
      onAnswer(false);
    }
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={decline}
      footer={
        <>
          <Button kind="outlined" label={cancelLabel ?? t('common.cancel')} disabled={busy} onPress={decline} />
          {Boolean(otherLabel) && <Button kind="outlined" label={otherLabel} onPress={() => onAnswer('other')} />}
          <Button label={confirmLabel ?? t('controls.ok')} danger={danger} busy={busy} onPress={() => onAnswer(true)} />
        </>
      }>
      {Boolean(message) && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
}

export function AskDialog({label, initial, onSubmit, onAnswer, ...question}) {
  const [text, setText] = useState(initial ?? '');
  const [problem, setProblem] = useState(null);

  const [busy, submit] = useBusyPress(async () => {
    const answer = text.trim();
    if (!answer) {
      setProblem(t('controls.blank'));
      return;
    }
    try {
      await onSubmit?.(answer);
      onAnswer(answer);
    } catch (error) {
      setProblem(errorText(error));
    }
  });

  function edit(next) {
    setText(next);
    setProblem(null);
  }

  return (
    <ConfirmDialog {...question} busy={busy} onAnswer={(confirmed) => (confirmed ? submit() : onAnswer(null))}>
      <TextField
        label={label ?? question.title}
        required
        multiline
        autoFocus
        value={text}
        error={problem}
        onChangeText={edit}
      />
    </ConfirmDialog>
  );
}

export function ErrorDialog({error, onAnswer}) {
  return (
    <Sheet
      visible
      title={t('controls.failed')}
      onClose={onAnswer}
      footer={<Button label={t('controls.ok')} onPress={onAnswer} />}>
      <Banner tone="problem" message={errorText(error)} />
    </Sheet>
  );
}
