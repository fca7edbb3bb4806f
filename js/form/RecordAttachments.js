import {useLabQuery} from '../store/LabQuery';
import {AttachmentCard} from './AttachmentCard';

export function RecordAttachments({record}) {
  const attachments = useLabQuery((lab) => lab.attachments.of(record.id), [record.id]);
  return attachments?.map((attachment) => <AttachmentCard key={attachment.id} attachment={attachment} />);
}
