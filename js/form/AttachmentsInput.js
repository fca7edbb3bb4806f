import {useTranslation} from 'react-i18next';
import {ChoiceTile} from '../controls/ChoiceTile';
import {useFeedback} from '../controls/Feedback';
import {Field} from '../controls/Field';
import {TileRow} from '../controls/TileRow';
import {useLab} from '../store/LabContext';
import {AttachmentCard} from './AttachmentCard';

const SOURCES = {camera: 'camera-outline', photos: 'image-outline', files: 'paperclip'};

export function AttachmentsInput({attachments, onChange, beforePicking}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();

  async function pick(source) {
    // Android may kill the app while the camera is open.
    await beforePicking?.();
    const picked = await attempt(() => lab.attachments.pick(source));
    if (picked) {
      onChange([...attachments, picked]);
    }
  }

  return (
    <Field label={t('form.attachments')}>
      {attachments.map((attachment) => (
        <AttachmentCard
          key={attachment.path}
          attachment={attachment}
          onRemove={() => onChange(attachments.filter((other) => other !== attachment))}
        />
      ))}
      <TileRow>
        {Object.entries(SOURCES).map(([source, icon]) => (
          <ChoiceTile
            key={source}
            role="button"
            icon={icon}
            text={t(`form.sources.${source}`)}
            onPress={() => pick(source)}
          />
        ))}
      </TileRow>
    </Field>
  );
}
