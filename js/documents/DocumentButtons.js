import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {useGo} from '../shell/Go';
import {useLabState, useReadOnly} from '../store/LabContext';
import {actionsOf, refusalOf} from './Lifecycle';
import {SigningSheet} from './SigningSheet';
import {newVersionOf} from './Versions';

const LEADING = ['submit', 'approve', 'publish', 'acknowledge'];
const DELETING = ['discard', 'retract'];

// These stay on offer when the current operator may not sign them, since the sheet lets someone else sign.
const ANY_SIGNER = ['submit', 'approve'];

const isDangerous = (action) => action === 'obsolete' || DELETING.includes(action);

function offeredActions({version, versions, list, readers, reviews}, operatorId) {
  // Someone who is not on the list may still sign for a document that they have read.
  const mayVolunteer = list.kind !== 'nobody' && !readers.some(({operator}) => operator.id === operatorId);
  const isSpent = {
    acknowledge: readers.every(({readAt}) => readAt) && !mayVolunteer,
    retract: readers.some(({readAt}) => readAt) || reviews.length > 0,
  };
  return actionsOf(version).filter(
    (action) => !isSpent[action] && (ANY_SIGNER.includes(action) || !refusalOf(action, versions, operatorId)),
  );
}

/** `buttonsFor(...actions)` draws those that the version allows, or gives null. `sheet` signs the one that was tapped. */
export function useDocumentButtons(detail) {
  const {document, version, versions, files} = detail;
  const {t} = useTranslation();
  const go = useGo();
  const {toast} = useFeedback();
  const operator = useLabState((state) => state.operator);
  const offered = useReadOnly() ? [] : offeredActions(detail, operator.id);
  const [signing, setSigning] = useState(null);

  const forms = {
    edit: () => go.edit(version.values.isRevision ? version : document),
    revise: () => go.add(version.type, {...newVersionOf(document), attachments: files}, go.open),
  };

  function finish() {
    setSigning(null);
    toast(t(`documents.actions.${signing}.done`));
    if (DELETING.includes(signing)) {
      go.back();
    }
  }

  function buttonsFor(...actions) {
    const buttons = actions
      .filter((action) => offered.includes(action))
      .map((action) => (
        <Button
          key={action}
          kind={LEADING.includes(action) ? 'filled' : 'outlined'}
          danger={isDangerous(action)}
          label={t(`documents.actions.${action}.label`)}
          onPress={forms[action] ?? (() => setSigning(action))}
        />
      ));
    return buttons.length > 0 ? buttons : null;
  }

  const sheet = signing && (
    <SigningSheet
      action={signing}
      versions={versions}
      danger={isDangerous(signing)}
      onSigned={finish}
      onClose={() => setSigning(null)}
    />
  );
  return {buttonsFor, sheet};
}
