/* eslint-env jest */
import {contentOf} from '../../../js/documents/Versions';
import {currentOperator} from '../../support/TestLab';
import {anyInput} from './Inputs';
import {entriesNaming, entriesOf, forget, inForce} from './Model';

const writingOf = ({input, files}) =>
  JSON.stringify([files, input.title, input.docType, input.clauseRefs, input.reviewIntervalMonths, input.note]);

/** Makes an edit in the model. An author who changes a first draft becomes one of its writers. */
export function followEdit(entry, changes, files) {
  const before = writingOf(entry);
  Object.assign(entry.input, changes);
  entry.files = files;
  const draft = entry.versions?.[0];
  if (draft && writingOf(entry) !== before) {
    draft.writers?.push(draft.author);
  }
}

/** For each step, whether this operator may take it, and what it does to the model. */
function stepsOf(model, document, operatorId, revision) {
  const {versions} = document;
  const [newest, published] = [versions.at(-1), inForce(document)];
  const [isDraft, isAuthor] = [newest.state === 'draft', newest.author === operatorId];
  const writers = newest.writers ?? [newest.author];
  const isNamed = versions.length === 1 && entriesNaming(model, document.id).length > 0;
  const becomes = (changes) => () => Object.assign(newest, changes);
  const endAll = () => versions.forEach((version) => (version.state = 'obsolete'));
  function publish() {
    endAll();
    newest.state = 'published';
    Object.assign(document.input, newest.input);
    document.files = versions.length > 1 ? [] : document.files;
  }
  const reading = [published?.readers.includes(operatorId) === false, () => published.readers.push(operatorId)];
  return {
    submit: [isDraft && isAuthor, becomes({state: 'in_review'})],
    approve: [newest.state === 'in_review' && !isAuthor && !writers.includes(operatorId), becomes({state: 'approved'})],
    publish: [newest.state === 'approved', publish],
    revise: [
      newest === published,
      () => versions.push({state: 'draft', author: operatorId, input: revision, readers: []}),
    ],
    takeOver: [isDraft && !isAuthor, becomes({author: operatorId, writers})],
    returnToDraft: [['in_review', 'approved'].includes(newest.state), becomes({state: 'draft'})],
    discard: [
      isDraft && isAuthor && !isNamed,
      () => (versions.length > 1 ? versions.pop() : forget(model, [document.id])),
    ],
    acknowledge: reading,
    recordOnPaper: reading,
    assign: [newest.state !== 'obsolete', () => (document.onlyReader = operatorId)],
    review: [Boolean(published), () => {}],
    obsolete: [Boolean(published), endAll],
  };
}

/** Usually the step that moves a document on, and otherwise any step, which the lab must refuse if the model does. */
export async function documentStep(world) {
  const {lab, model, dice} = world;
  const document = dice.pick(entriesOf(model, 'document').slice(-3));
  if (!document) {
    return;
  }
  const revision = contentOf({values: await anyInput(world, 'document')});
  const steps = stepsOf(model, document, currentOperator(lab).id, revision);
  const names = Object.keys(steps);
  const allowed = names.filter((one) => steps[one][0]);
  const name = dice.pick([allowed[0], allowed[0], dice.pick(allowed), undefined]) ?? dice.pick(names);
  const [isInTurn, follow] = steps[name];
  // The clock may have gone back to before the version came into force.
  const isTooEarly =
    name === 'recordOnPaper' && (await lab.records.get(document.id)).values.publishedOn > lab.store.getState().today;
  const isAllowed = isInTurn && !isTooEarly;
  const forOperator = {documents: [document.id], people: [currentOperator(lab).id]};
  const withInput = {
    revise: () => lab.records.add('document_version', {...revision, document: document.id, changeNote: 'New limits'}),
    recordOnPaper: () => lab.documents.recordOnPaper(forOperator),
    assign: () => lab.documents.assign({...forOperator, readers: 'people'}),
  };
  const taking = withInput[name]?.() ?? lab.documents[name](document.id, {reason: 'As agreed'});

  expect([name, (await Promise.allSettled([taking]))[0]]).toMatchObject([
    name,
    {status: isAllowed ? 'fulfilled' : 'rejected'},
  ]);
  await taking;
  follow();

  const {onlyReader} = document;
  if (onlyReader) {
    const unread = (await lab.documents.unread()).find(({version}) => version.values.document === document.id);
    const mayOwe = inForce(document)?.readers.includes(onlyReader) === false ? [onlyReader] : [];
    expect(mayOwe).toEqual(expect.arrayContaining(unread?.operators.map(({id}) => id) ?? []));
  }
}
