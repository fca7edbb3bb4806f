import {crc32} from 'node:zlib';
import {strFromU8, zipSync} from 'fflate';
import {errorText} from '../../js/locale/Locale';
import {childClauses} from '../../js/records/evidence/Clauses';
import {IN_FORCE, labWithDocument} from '../documents/DocumentLab';
import {addSample} from '../support/Samples';
import {at, currentOperator, moveClock, openTestLab, pickFile} from '../support/TestLab';
import {HOSTILE, openPack, tableRows, wordsOf} from './Reading';
import {addFridge, addPrivateRecords, cancelledJob, logReadings, MARCH, SECRETS} from './ReportLab';

const EVERYTHING = {clauses: childClauses(), period: {}};

async function unpacked(lab, choice, job) {
  const made = await lab.reports.pack({...EVERYTHING, ...choice}, job);
  const bytes = await lab.device.files.readAll(made.path);
  const pack = openPack(bytes);
  expect([pack.broken, pack.unreachable]).toEqual([[], []]);
  const rowsUnder = (caption) => tableRows(pack.page(pack.follow('index.html', caption)));
  return {...pack, made, bytes, rowsUnder, index: tableRows(pack.page('index.html'))};
}

const calibrate = async (lab, files, given) => {
  const attachments = [];
  for (const file of files) {
    attachments.push(await pickFile(lab, file));
  }
  return addSample(lab, 'calibration.calibration', {attachments, ...given});
};

test('a pack holds the chosen clauses and period only, and says which clauses have nothing', async () => {
  const lab = await openTestLab();
  await calibrate(lab, [{bytes: 'March certificate'}], {certificateNo: 'IN-MARCH'});
  await calibrate(lab, [{bytes: 'January certificate'}], {certificateNo: 'IN-JANUARY', occurredAt: at('2026-01-10')});
  await addSample(lab, 'complaint.complaint', {summary: 'Under another clause', attachments: [await pickFile(lab)]});

  const {made, index, everything, page} = await unpacked(lab, {clauses: ['6.3', '6.5'], period: MARCH});

  expect(made).toMatchObject({recordCount: 1, fileCount: 1, missing: [], mime: 'application/zip'});
  expect(index[0]).toMatch(/^§6\.3 .* No records in this period\.$/);
  expect(index.slice(1).every((row) => row.startsWith('§6.5') && !row.includes('No records'))).toBe(true);
  expect(everything).toMatch(/March certificate.*IN-MARCH/s);
  expect(everything).not.toMatch(/January|another clause|compliant/i);
  expect(wordsOf(page('index.html'))).toMatch(
    /Clinical Chemistry.*1 Mar 2026 to 31 Mar 2026.*Maya Okafor.*not a medical/,
  );
});

test('files of any name and size come out byte for byte, each from its own link', async () => {
  const lab = await openTestLab();
  const large = new Uint8Array(2 * 1024 * 1024 + 7).map((_, n) => n % 251);
  const files = [
    {name: 'scan.pdf', bytes: large},
    {name: 'scan.pdf', bytes: Uint8Array.of(1)},
    {name: `../${HOSTILE} 100% #1?.PDF`, bytes: Uint8Array.of(2)},
    {name: 'report.docx', bytes: zipSync({'word/document.xml': Uint8Array.of(3)})},
    {name: 'CON', bytes: new Uint8Array()},
  ];
  await calibrate(lab, files);

  const {entries, pages, linksOn, bytes} = await unpacked(lab, {clauses: ['6.5']});

  const links = pages.flatMap(linksOn).filter(({target}) => target.startsWith('files/'));
  expect(links.map(({caption}) => caption)).toEqual(files.map(({name}) => name));
  expect(links.map(({target}, n) => Buffer.compare(entries[target], files[n].bytes))).toEqual([0, 0, 0, 0, 0]);
  expect(Object.keys(entries).filter((name) => /\.\.|[<>?#%]/.test(name))).toEqual([]);
  // fflate unzips without comparing checksums, and other programs do compare them.
  const zip = Buffer.from(bytes);
  expect(zip.readUInt32LE(zip.lastIndexOf(links[0].target) - 30)).toBe(crc32(large));
});

test('a long log is cut into linked pages of 500 records', async () => {
  const lab = await openTestLab();
  await logReadings(lab, await addFridge(lab), 1000);
  const fractions = [];

  const {page, follow, rowsUnder} = await unpacked(lab, {}, {onProgress: ({fraction}) => fractions.push(fraction)});

  expect(rowsUnder('Temperature and humidity')).toEqual([
    'Page 1 1 Feb 2026 to 4 Feb 2026',
    'Page 2 4 Feb 2026 to 7 Feb 2026',
  ]);
  const first = follow(follow('index.html', 'Temperature and humidity'), 'Page 1');
  const second = follow(first, 'Later records');
  expect([first, second].map((name) => tableRows(page(name)).length)).toEqual([500, 500]);
  expect(tableRows(page(second))[0]).toContain('No501');
  expect([follow(second, 'Earlier records'), follow(second, 'Later records')]).toEqual([first, undefined]);
  expect(fractions).toEqual([0, 0.5, 1]);
});

test('a clause leads to its own records, and one that is filed twice counts once', async () => {
  const lab = await openTestLab();
  const meter = await addSample(lab, 'equipment', {isPoct: true});
  await addSample(lab, 'iqc.qualitative', {analyte: 'Ward hCG', device: meter.id, attachments: [await pickFile(lab)]});
  await addSample(lab, 'iqc.qualitative', {analyte: 'Bench RPR', attachments: [await pickFile(lab)]});

  const annex = await unpacked(lab, {clauses: ['A.3']});
  const both = await unpacked(lab, {clauses: ['7.3.7.2', 'A.3']});

  expect(annex.everything).toContain('Ward hCG');
  expect(annex.everything).not.toContain('Bench RPR');
  expect([annex.made, both.made]).toMatchObject([
    {recordCount: 1, fileCount: 1},
    {recordCount: 2, fileCount: 2},
  ]);
  expect(both.index.map((row) => row.at(-1))).toEqual(['2', '1']);
});

test('a document from before the period is in it, with the file of each version that was in force then', async () => {
  const {lab, revise, release} = await labWithDocument(IN_FORCE);
  for (const [day, bytes] of [
    ['2026-04-01', 'Fourth text'],
    ['2026-06-01', 'Fifth text'],
    ['2027-02-01', 'Sixth text'],
  ]) {
    await moveClock(lab, day);
    await revise({attachments: [await pickFile(lab, {name: 'sop.pdf', bytes})]});
    await release();
  }

  const {entries, rowsUnder} = await unpacked(lab, {
    clauses: ['7.2.6'],
    period: {from: '2027-01-01', to: '2027-02-01'},
  });

  expect(rowsUnder('Controlled documents')).toEqual([
    expect.stringMatching(/SOP-014 .* Published/),
    expect.stringMatching(/v6 .* Reviewed and approved by: Jun Tan .* sop\.pdf Published/),
    expect.stringMatching(/v5 .* sop\.pdf Obsolete/),
  ]);
  const files = Object.keys(entries).filter((name) => name.startsWith('files/'));
  expect(files.map((name) => strFromU8(entries[name]))).toEqual(['Sixth text', 'Fifth text']);
});

test('what still stood is carried into the period, and what had ended or been renewed is not', async () => {
  const lab = await openTestLab({today: '2025-06-01'});
  const retire = (device) => addSample(lab, 'equipment_event.retirement', {device: device.id});
  const analyser = await addSample(lab, 'equipment', {name: 'Analyser in use'});
  const balance = await addSample(lab, 'equipment', {name: 'Balance retired in March'});
  await retire(await addSample(lab, 'equipment', {name: 'Long gone centrifuge'}));
  const authorization = {person: currentOperator(lab).id, device: analyser.id};
  await addSample(lab, 'competency.authorization', {...authorization, note: 'First grant'});
  await addSample(lab, 'competency.authorization', {...authorization, note: 'Renewed grant'});
  await moveClock(lab, '2026-03-05');
  await retire(balance);

  const {everything, rowsUnder} = await unpacked(lab, {period: MARCH});

  expect(rowsUnder('Equipment register')).toEqual([
    expect.stringContaining('Analyser in use'),
    expect.stringContaining('Balance retired in March'),
  ]);
  expect(everything).toContain('Renewed grant');
  expect(everything).not.toMatch(/First grant|Long gone/);
});

test('deleted records, removed files and private detail stay out', async () => {
  const lab = await openTestLab();
  await addPrivateRecords(lab);
  const mistake = await calibrate(lab, [{name: 'mistake.pdf'}], {certificateNo: 'MISTAKE'});
  await lab.records.remove(mistake.id, 'A mistake');
  await lab.records.update((await calibrate(lab, [{name: 'mistake.pdf'}])).id, {attachments: []});

  const {made, everything} = await unpacked(lab);

  expect(made.fileCount).toBe(0);
  expect(everything.match(/Personal details are not shown/g)).toHaveLength(2);
  expect(everything).not.toMatch(SECRETS);
  expect(everything).not.toMatch(/mistake/i);
});

test('a file that is gone from the phone is named, and not linked', async () => {
  const lab = await openTestLab();
  const {id} = await calibrate(lab, [{name: 'lost.pdf'}, {name: 'kept.pdf'}]);
  await lab.device.files.remove((await lab.attachments.of(id))[0].path);

  const {made, everything} = await unpacked(lab);

  expect(made).toMatchObject({fileCount: 1, missing: ['lost.pdf']});
  expect(everything).toMatch(/lost\.pdf \(file missing\).*1 attached file was not on the phone/s);
});

describe('a pack that cannot be made says why and leaves nothing behind', () => {
  let lab;
  beforeEach(async () => {
    lab = await openTestLab();
    await calibrate(lab, [{bytes: new Uint8Array(3 * 1024 * 1024)}]);
  });

  async function refusal(choice, job) {
    const words = await lab.reports.pack({...EVERYTHING, ...choice}, job).catch(errorText);
    expect(await lab.device.files.pathsUnder('cache')).toEqual([]);
    return words;
  }

  test('no records', async () => {
    expect(await refusal({clauses: ['7.7']})).toMatch(/^These clauses have no records/);
  });

  test('cancelled', async () => {
    expect(await refusal({}, cancelledJob())).toMatch(/^Cancelled/);
  });

  test('too little space', async () => {
    lab.device.files.setFreeSpace(2 * 1024 * 1024);
    expect(await refusal()).toMatch(/Free about 33 MB/);
  });

  test('a file that ends early', async () => {
    jest.spyOn(lab.device.files, 'read').mockResolvedValue(new Uint8Array());
    expect(await refusal()).toMatch(/could not read or write/);
  });

  test('more than a plain ZIP holds', async () => {
    await lab.database.sql('UPDATE attachment SET size_bytes = ?', [4 * 1024 ** 3]);
    expect(await refusal()).toMatch(/^One pack holds at most 3\.9 GB and 60,000 files/);
  });
});
