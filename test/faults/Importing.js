import {csv, mappingOf} from '../import/Sheets';

export const previewLines = (lab, type, ...lines) => lab.imports.preview(mappingOf(type, csv(...lines)));

export const commitImport = (lab, preview) => lab.imports.commit(preview, {fileName: 'list.csv'});
