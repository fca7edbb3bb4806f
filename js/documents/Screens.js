import {ExportListCard, InProgressBoard, ListShortcuts, MoveInCard, StartFromFile} from './DocumentParts';
import {DocumentScreen} from './DocumentScreen';
import {FilesLink, FilesScreen} from './import/FilesScreen';
import {ToReadBoard, UnreadDocumentsScreen} from './Reading';
import {PaperReadsBoard, PaperScreen} from './reading/PaperScreen';
import {ReadersScreen} from './reading/ReadersScreen';
import {WalkScreen} from './reading/WalkScreen';

export const documentsScreens = {
  views: {Document: DocumentScreen, UnreadDocuments: UnreadDocumentsScreen},
  editors: {
    DocumentFiles: FilesScreen,
    DocumentReaders: ReadersScreen,
    PaperReading: PaperScreen,
    ReadingWalk: WalkScreen,
  },
  opens: {document: 'Document', document_version: 'Document', document_read: 'Document', document_review: 'Document'},
  parts: [
    {slot: 'list', for: 'document', edits: true, Part: MoveInCard},
    {slot: 'list', for: 'document', Part: ListShortcuts},
    {slot: 'import.start', for: 'document', Part: FilesLink},
    {slot: 'import.summary', for: 'document', Part: FilesLink},
    {slot: 'form.approvedOutside', for: 'document', edits: true, Part: StartFromFile},
    {slot: 'record', for: 'paper_reading', Part: PaperReadsBoard},
    {slot: 'workbench.boards', Part: ToReadBoard},
    {slot: 'workbench.boards', Part: InProgressBoard},
    {slot: 'settings.assessment', Part: ExportListCard},
  ],
  firstSteps: {document: 15},
};
