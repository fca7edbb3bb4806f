import {formatBytes} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {RuleError} from '../../utilities/Errors';
import {beginStage, requireRoom} from '../../utilities/Jobs';
import {safeFileName} from '../../utilities/Text';
import {renderPage} from '../page/Page';
import {eachBatch} from '../Paging';
import {contentsPage, INDEX, indexPage, pageName, RECORDS_FOLDER, recordsPage} from './PackPages';
import {openZipFile} from './ZipFile';

const RECORDS_PER_PAGE = 500;

// A plain ZIP, which every computer can unpack, ends at 4 GB and 65,535 entries. These leave room for pages and headers.
const MOST_BYTES = 3.9 * 1024 ** 3;
const MOST_FILES = 60000;

// For the progress bar: a row takes about as long as copying this much of a file.
const ROW_WORK = 2000;

/** Why a planned pack cannot be made, if it cannot. */
export function packRefusal({recordCount, fileCount, bytes}) {
  if (recordCount === 0) {
    return new RuleError('reports.pack.empty');
  }
  const params = {most: formatBytes(MOST_BYTES), mostFiles: MOST_FILES};
  return bytes > MOST_BYTES || fileCount > MOST_FILES ? new RuleError('reports.pack.tooLarge', params) : undefined;
}

/** Copies each file in once, however many records share it, and says how a record's row links to its files. */
function createFilePacker({files}, plan, zip, advance) {
  const hrefs = new Map();
  const missing = [];

  async function copy({name, path, size: plannedSize}) {
    const size = await files.size(path);
    if (size === null) {
      missing.push(name);
      advance(plannedSize);
      return null;
    }
    const stem = name.replace(/\.[a-z0-9]+$/i, '');
    const entry = safeFileName(`${hrefs.size + 1} ${stem}`, path.slice(path.lastIndexOf('.') + 1));
    await zip.addFile(`files/${entry}`, path, size, advance);
    return `../files/${encodeURIComponent(entry)}`;
  }

  const attachedTo = ({id}) => plan.filesOf.get(id) ?? [];
  return {
    missing,
    async take(records) {
      for (const file of records.flatMap(attachedTo)) {
        if (!hrefs.has(file.path)) {
          hrefs.set(file.path, await copy(file));
        }
      }
    },
    filesOf(record) {
      const links = attachedTo(record).map(({name, path}) => ({href: hrefs.get(path), caption: name}));
      return {
        links: links.filter(({href}) => href),
        asides: links.filter(({href}) => !href).map(({caption}) => t('reports.pack.missingFile', {name: caption})),
      };
    },
  };
}

/** Writes a section's pages, and gives the name of the one that the index leads to. */
async function writeSection({lab, plan, packer, addPage, advance}, section) {
  const spans = [];
  const waiting = [];

  async function writePage(own, isLast) {
    const number = spans.push({from: own[0].day, to: own.at(-1).day});
    const records = own.flatMap((record) => [record, ...(section.partsOf.get(record.id) ?? [])]);
    await packer.take(records);
    await addPage(
      `${RECORDS_FOLDER}/${pageName(plan, section, number)}`,
      recordsPage(plan, section, {number, isLast, records, filesOf: packer.filesOf}),
    );
    advance(own.length * ROW_WORK);
  }

  await eachBatch(lab, section.filter, async (records) => {
    waiting.push(...records);
    // A full page waits for one more record, since only then is there a later page to link to.
    while (waiting.length > RECORDS_PER_PAGE) {
      await writePage(waiting.splice(0, RECORDS_PER_PAGE), false);
    }
  });
  await writePage(waiting, true);

  if (spans.length === 1) {
    return pageName(plan, section, 1);
  }
  await addPage(`${RECORDS_FOLDER}/${pageName(plan, section)}`, contentsPage(plan, section, spans));
  return pageName(plan, section);
}

/** Streams a planned pack to `path`. `missing` names the attachments whose files were not on the phone. */
export async function writePack(lab, plan, path, job) {
  const {device} = lab;
  const refusal = packRefusal(plan);
  if (refusal) {
    throw refusal;
  }
  await requireRoom(device.files, plan.bytes);

  const advance = beginStage(job, 'writing', plan.rowCount * ROW_WORK + plan.fileBytes);
  const zip = openZipFile(device, path);
  const packer = createFilePacker(device, plan, zip, advance);
  const addPage = (name, page) => zip.addText(name, renderPage(lab, page));

  const firstPages = new Map();
  for (const section of plan.sections) {
    firstPages.set(section, await writeSection({lab, plan, packer, addPage, advance}, section));
  }
  const made = {
    recordCount: plan.recordCount,
    fileCount: plan.fileCount - packer.missing.length,
    missing: packer.missing,
  };
  await addPage(INDEX, indexPage(plan, {...made, firstPages}));
  await zip.close();
  return made;
}
