import {at, moveClock, pickFile, problemsOf, tileCount} from '../support/TestLab';
import {by, IN_FORCE, labWithDocument, refusal, SOP} from './DocumentLab';

const fileNames = async (lab, id) => (await lab.attachments.of(id)).map(({name}) => name);

async function clausesWithEvidence(lab) {
  const totals = await lab.inspector.evidence.totals();
  return Object.keys(totals).filter((id) => totals[id].own > 0);
}

test('Acceptance 4: the author submits, and cannot approve', async () => {
  const {lab, id, jun, states} = await labWithDocument();
  await lab.documents.submit(id);

  await expect(lab.documents.approve(id)).rejects.toMatchObject(refusal('reviewerMustDiffer'));
  expect(await states()).toEqual(['1 in_review']);

  await lab.documents.approve(id, by(jun));
  expect(await states()).toEqual(['1 approved']);
});

test('Acceptance 5: publishing version 2 makes version 1 obsolete and moves the review date', async () => {
  const {lab, values, states, revise, release} = await labWithDocument();
  await release();
  expect(await values()).toMatchObject({version: '1', state: 'published', nextReviewDue: '2027-03-05'});

  await moveClock(lab, '2026-08-31');
  await revise({reviewIntervalMonths: 6});
  await release();

  expect(await states()).toEqual(['2 published', '1 obsolete']);
  expect(await values()).toMatchObject({version: '2', state: 'published', nextReviewDue: '2027-02-28'});
});

test('each step keeps who signed it and when', async () => {
  const {lab, id, maya, jun} = await labWithDocument();
  await lab.documents.submit(id);
  await moveClock(lab, '2026-03-06', '08:15');
  await lab.documents.approve(id, by(jun));
  await moveClock(lab, '2026-03-09', '14:00');
  await lab.documents.publish(id);

  expect((await lab.documents.detail(id)).version.values).toMatchObject({
    author: maya.id,
    submittedAt: at('2026-03-05'),
    reviewer: jun.id,
    approvedAt: at('2026-03-06', '08:15'),
    approver: maya.id,
    publishedAt: at('2026-03-09', '14:00'),
  });
});

test('only the author edits, submits and discards a draft, until someone takes it over', async () => {
  const {lab, id, jun, states} = await labWithDocument();
  await lab.operators.switchTo(jun.id);

  await expect(lab.records.update(id, {title: 'Mine'})).rejects.toMatchObject(refusal('authorOnly'));
  await expect(lab.records.remove(id, 'Not needed')).rejects.toMatchObject(refusal('authorOnly'));
  await expect(lab.documents.submit(id)).rejects.toMatchObject(refusal('authorOnly'));

  await lab.documents.takeOver(id);
  await lab.records.update(id, {title: 'Mine'});
  await lab.documents.submit(id);
  await expect(lab.documents.approve(id)).rejects.toMatchObject(refusal('reviewerMustDiffer'));
  expect(await states()).toEqual(['1 in_review']);
});

test('a return needs a reason, keeps it, and undoes the approval', async () => {
  const {lab, id, jun} = await labWithDocument();
  await lab.documents.submit(id);
  await lab.documents.approve(id, by(jun));

  expect(await problemsOf(lab.documents.returnToDraft(id, by(jun, '  ')))).toEqual({reason: 'problems.required'});
  await lab.documents.returnToDraft(id, by(jun, 'No units in section 6'));

  const {version} = await lab.documents.detail(id);
  expect(version.values).toMatchObject({state: 'draft', returnedBy: jun.id, returnReason: 'No units in section 6'});
  expect(version.values).not.toHaveProperty('reviewer');
  expect((await lab.history.ofRecord(version.id))[0]).toMatchObject({
    operatorName: 'Maya Okafor',
    signerName: 'Jun Tan',
    reason: 'No units in section 6',
  });
});

test('an operator who has left cannot sign', async () => {
  const {lab, id, jun} = await labWithDocument();
  await lab.documents.submit(id);
  await lab.operators.save({...jun, active: false});

  await expect(lab.documents.approve(id, by(jun))).rejects.toMatchObject({key: 'problems.operatorGone'});
});

test('a first draft is published with the code, title, note and file of its last edit', async () => {
  const {lab, id, release} = await labWithDocument();
  await lab.records.update(id, {attachments: [await pickFile(lab, {name: 'first try.pdf'})]});
  const attachments = [await pickFile(lab, {name: 'final.pdf'})];
  await lab.records.update(id, {code: 'SOP-015', title: 'Sample reception', note: 'For the new desk', attachments});
  await release();

  const {version, document} = await lab.documents.detail(id);
  expect(version.values).toMatchObject({reference: 'SOP-015 v1', title: 'Sample reception', note: 'For the new desk'});
  expect(document.values).toMatchObject({title: 'Sample reception', note: 'For the new desk'});
  expect([await fileNames(lab, version.id), await fileNames(lab, id)]).toEqual([['final.pdf'], ['final.pdf']]);
  expect((await lab.history.ofRecord(version.id)).flatMap(({changes}) => changes)).toContainEqual({
    label: 'Attachments',
    from: 'first try.pdf',
    to: 'final.pdf',
  });
});

test('a document is evidence under its tags only while a version is in force', async () => {
  const {lab, id, release} = await labWithDocument();
  expect(await clausesWithEvidence(lab)).toEqual(['8.2', '8.3']);

  await release();
  expect(await clausesWithEvidence(lab)).toEqual(['7.2.6', '8.2', '8.3']);

  await lab.documents.obsolete(id, {reason: 'Merged into SOP-015'});
  expect(await clausesWithEvidence(lab)).toEqual(['8.2', '8.3']);
});

describe('a revision with a new title, tags and file', () => {
  async function revised() {
    const story = await labWithDocument();
    const {lab, id, release, revise} = story;
    await lab.records.update(id, {attachments: [await pickFile(lab, {name: 'v1.pdf'})]});
    await release();
    const inForce = async () => [
      await lab.records.get(id),
      await lab.history.ofRecord(id),
      await lab.attachments.of(id),
      await clausesWithEvidence(lab),
    ];
    const before = await inForce();
    await moveClock(lab, '2026-04-01');
    await revise({
      title: 'Sample transport',
      clauseRefs: ['7.2.5'],
      attachments: [await pickFile(lab, {name: 'v2.pdf'})],
    });
    return {...story, inForce, before};
  }

  test('changes nothing in force until it is published', async () => {
    const {lab, id, jun, values, inForce, before} = await revised();
    await lab.documents.submit(id);
    await lab.documents.approve(id, by(jun));
    expect(await inForce()).toEqual(before);

    await lab.documents.publish(id);

    const [, first] = (await lab.documents.detail(id)).versions;
    expect(await values()).toMatchObject({title: 'Sample transport'});
    expect(await clausesWithEvidence(lab)).toEqual(['7.2.5', '8.2', '8.3']);
    expect([await fileNames(lab, id), await fileNames(lab, first.id)]).toEqual([['v2.pdf'], ['v1.pdf']]);
    expect(first.values.title).toBe('Sample receipt');
  });

  test('leaves no trace on the document when discarded, and frees its number', async () => {
    const {lab, id, states, revise, inForce, before} = await revised();
    await lab.documents.discard(id, {reason: 'Not needed after all'});
    expect(await inForce()).toEqual(before);

    await revise();
    expect(await states()).toEqual(['2 draft', '1 published']);
  });
});

test('a revision says what changed, and shows which files it has left as they were', async () => {
  const {lab, id, revise, release} = await labWithDocument();
  await lab.records.update(id, {attachments: [await pickFile(lab, {name: 'v1.pdf'})]});
  await release();
  expect(await problemsOf(revise({changeNote: ' '}))).toEqual({changeNote: 'problems.required'});

  const revision = await revise({attachments: [...(await lab.attachments.of(id)), await pickFile(lab)]});

  expect((await lab.documents.detail(revision.id)).keptFiles).toMatchObject([{name: 'v1.pdf'}]);
});

test('version 10 follows version 9, even after the clock was put back', async () => {
  const {lab, states, revise, release} = await labWithDocument({...IN_FORCE, version: '9'});
  await moveClock(lab, '2026-03-04');
  await revise();
  await release();
  await revise();

  expect(await states()).toEqual(['11 draft', '10 published', '9 obsolete']);
  expect(tileCount(lab, 'document')).toBe(1);
});

test('a published document cannot be deleted, and the refusal names the way out', async () => {
  const {lab, id} = await labWithDocument(IN_FORCE);

  await expect(lab.records.remove(id, 'Old')).rejects.toMatchObject(refusal('obsoleteInstead'));
});

test('a code is unique whatever its case and outer spaces, until its draft is discarded', async () => {
  const {lab, id} = await labWithDocument();
  const again = () => lab.records.add('document', {...SOP, code: 'sop-014 '});
  expect(await problemsOf(again())).toEqual({code: 'problems.duplicate'});

  await lab.documents.discard(id, {reason: 'Starting again'});

  expect((await again()).values.code).toBe('sop-014');
  expect(await lab.records.count({of: 'document_version'})).toBe(1);
});

describe('the ordinary record calls', () => {
  const forged = ({jun}) => ({
    state: 'published',
    author: jun.id,
    reviewer: jun.id,
    version: '7',
    publishedOn: '2026-01-01',
  });

  test('cannot publish a draft or sign for it', async () => {
    const story = await labWithDocument({...SOP, state: 'published', publishedClauseRefs: ['7.2.6']});
    await story.lab.records.update(story.id, {...forged(story), approvedOutside: true, operatorId: story.jun.id});

    expect(await story.states()).toEqual(['1 draft']);
    expect((await story.lab.documents.detail(story.id)).version.values.author).toBe(story.maya.id);
    expect(await clausesWithEvidence(story.lab)).toEqual(['8.2', '8.3']);
  });

  test('cannot publish a revision, sign for it or move it', async () => {
    const story = await labWithDocument(IN_FORCE);
    const {lab, maya, states, revise} = story;
    const other = await lab.records.add('document', {...IN_FORCE, code: 'SOP-015', version: '1'});
    const {id} = await revise(forged(story));
    const {values} = await lab.records.update(id, forged(story));

    expect(await states()).toEqual(['4 draft', '3 published']);
    expect([values.author, values.reviewer]).toEqual([maya.id, undefined]);
    await expect(lab.records.update(id, {document: other.id})).rejects.toMatchObject(refusal('otherDocument'));
  });

  test('cannot change or delete a published or superseded version', async () => {
    const {lab, id, revise, release} = await labWithDocument(IN_FORCE);
    await revise();
    await release();
    const [current, superseded] = (await lab.documents.detail(id)).versions;

    for (const [version, why] of [
      [current, refusal('state.published')],
      [superseded, refusal('state.obsolete')],
    ]) {
      await expect(lab.records.update(version.id, {attachments: []})).rejects.toMatchObject(why);
      await expect(lab.records.remove(version.id, 'Tidying')).rejects.toMatchObject(why);
    }
  });

  test('cannot leave a document without its first version', async () => {
    const {lab, id} = await labWithDocument();
    const {version} = await lab.documents.detail(id);

    await expect(lab.records.remove(version.id, 'Tidying')).rejects.toMatchObject(refusal('firstDraft'));
  });

  test.each(['document_read', 'document_review'])('cannot back-date, sign for another or alter a %s', async (type) => {
    const {lab, id, jun} = await labWithDocument(IN_FORCE);
    const version = (await lab.documents.detail(id)).version.id;

    await expect(lab.records.add(type, {version, operatorId: jun.id})).rejects.toMatchObject(refusal('signInPerson'));
    await expect(lab.records.add(type, {version, occurredAt: at('2026-02-01')})).rejects.toMatchObject(
      refusal('signInPerson'),
    );
    const signature = await lab.records.add(type, {version});
    await expect(lab.records.update(signature.id, {note: 'Later'})).rejects.toMatchObject(refusal('signatureFinal'));
    await expect(lab.records.remove(signature.id, 'Tidying')).rejects.toMatchObject(refusal('signatureFinal'));
  });
});

test('nothing can be signed from Inspection', async () => {
  const {lab, id} = await labWithDocument(IN_FORCE);

  await expect(lab.inspector.documents.acknowledge(id)).rejects.toMatchObject({key: 'errors.readOnly'});
});
