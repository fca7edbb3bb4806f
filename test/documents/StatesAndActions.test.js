import {by, IN_FORCE, labWithDocument, refusal, SOP} from './DocumentLab';

const REASON = {reason: 'Agreed at the quality meeting'};

const ACTIONS = {
  edit: ({lab, id}) => lab.records.update(id, {title: 'Sample receipt and rejection'}),
  delete: ({lab, id}) => lab.records.remove(id, REASON.reason),
  takeOver: ({lab, id, jun}) => lab.documents.takeOver(id, by(jun)),
  discard: ({lab, id}) => lab.documents.discard(id, REASON),
  submit: ({lab, id}) => lab.documents.submit(id),
  approve: ({lab, id, jun}) => lab.documents.approve(id, by(jun)),
  returnToDraft: ({lab, id, jun}) => lab.documents.returnToDraft(id, by(jun, REASON.reason)),
  publish: ({lab, id}) => lab.documents.publish(id),
  acknowledge: ({lab, id}) => lab.documents.acknowledge(id),
  review: ({lab, id}) => lab.documents.review(id),
  revise: ({revise}) => revise(),
  obsolete: ({lab, id}) => lab.documents.obsolete(id, REASON),
  retract: ({lab, id}) => lab.documents.retract(id, REASON),
};

const ON_REVISION = {
  ...ACTIONS,
  edit: ({lab, revision}) => ACTIONS.edit({lab, id: revision.id}),
  delete: ({lab, revision}) => ACTIONS.delete({lab, id: revision.id}),
};

const STATES = ['draft', 'in_review', 'approved', 'published', 'obsolete'];
const WAY = ['submit', 'approve', 'publish', 'obsolete'];

// The versions that each allowed action leaves. Every other pair is refused.
const FIRST_VERSION = {
  draft: {edit: ['1 draft'], takeOver: ['1 draft'], submit: ['1 in_review'], discard: [], delete: []},
  in_review: {approve: ['1 approved'], returnToDraft: ['1 draft']},
  approved: {publish: ['1 published'], returnToDraft: ['1 draft']},
  published: {
    acknowledge: ['1 published'],
    review: ['1 published'],
    revise: ['2 draft', '1 published'],
    obsolete: ['1 obsolete'],
  },
  obsolete: {},
};

const over3 = (state) => [`4 ${state}`, '3 published'];
const whileInForce = (state) => ({
  acknowledge: over3(state),
  review: over3(state),
  obsolete: ['4 obsolete', '3 obsolete'],
});
const REVISION = {
  draft: {
    ...whileInForce('draft'),
    edit: over3('draft'),
    takeOver: over3('draft'),
    submit: over3('in_review'),
    discard: ['3 published'],
    delete: ['3 published'],
  },
  in_review: {...whileInForce('in_review'), approve: over3('approved'), returnToDraft: over3('draft')},
  approved: {...whileInForce('approved'), publish: ['4 published', '3 obsolete'], returnToDraft: over3('draft')},
};

async function withRevision() {
  const story = await labWithDocument(IN_FORCE);
  return {...story, revision: await story.revise()};
}

describe.each([
  ['a first version', FIRST_VERSION, ACTIONS, () => labWithDocument(SOP)],
  ['a revision', REVISION, ON_REVISION, withRevision],
])('%s', (name, outcomes, actions, begin) => {
  const pairs = Object.keys(outcomes).flatMap((state) => Object.keys(actions).map((action) => [state, action]));

  async function reach(state) {
    const story = await begin();
    for (const step of WAY.slice(0, STATES.indexOf(state))) {
      await ACTIONS[step](story);
    }
    return story;
  }

  test.each(pairs.filter(([state, action]) => outcomes[state][action]))('%s allows %s', async (state, action) => {
    const story = await reach(state);
    const audit = await story.lab.history.page();

    await actions[action](story);

    expect(await story.states()).toEqual(outcomes[state][action]);
    expect(await story.lab.history.page()).not.toEqual(audit);
  });

  test.each(pairs.filter(([state, action]) => !outcomes[state][action]))('%s refuses %s', async (state, action) => {
    const story = await reach(state);
    const audit = await story.lab.history.page();

    await expect(actions[action](story)).rejects.toMatchObject({key: expect.stringContaining(refusal('').key)});

    expect(await story.lab.history.page()).toEqual(audit);
  });
});
