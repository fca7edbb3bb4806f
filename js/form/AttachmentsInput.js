import {Banner} from '../controls/Banner';
import {ChoiceTile} from '../controls/ChoiceTile';
import {useFeedback} from '../controls/Feedback';
import {Field} from '../controls/Field';
import {TileRow} from '../controls/TileRow';
import {t} from '../locale/Locale';
import {useLab} from '../store/LabContext';
import {AttachmentCard} from './AttachmentCard';

const SOURCES = {camera: 'camera-outline', photos: 'image-outline', files: 'paperclip'};

/** A picked file takes the place of the `inherited` ones, each of which can then be kept on purpose. */
export function AttachmentsInput({attachments, inherited = [], onChange, whilePicking = (ask) => ask()}) {
  const lab = useLab();
  const {attempt} = useFeedback();
  const own = attachments.filter((file) => !inherited.some(({id}) => id === file.id));
  const replaced = own.length > 0 ? inherited.filter((file) => !attachments.some(({path}) => path === file.path)) : [];

  async function pick(source) {
    const picked = await attempt(() => whilePicking(() => lab.attachments.pick(source)));
    if (picked) {
      onChange([...own, picked]);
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
      {replaced.map(({id, ...file}) => (
        <Banner
          key={id}
          tone="neutral"
          message={t('form.replacedFile', {name: file.name})}
          action={{label: t('form.keepFile'), onPress: () => onChange([...attachments, file])}}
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
