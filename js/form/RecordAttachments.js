import {useLabQuery} from '../store/LabQuery';
import {AttachmentCard} from './AttachmentCard';

const readAttachments = (lab, id) => lab.attachments.of(id);

export function RecordAttachments({record}) {
  const attachments = useLabQuery(readAttachments, [record.id]);
  return attachments?.map((attachment) => <AttachmentCard key={attachment.id} attachment={attachment} />);
}

RecordAttachments.readAhead = ({read}, {record}) => read(readAttachments, [record.id]);
