import {useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useFeedback} from '../controls/Feedback';
import {Icon} from '../controls/Icon';
import {ItemCard} from '../controls/ItemCard';
import {spokenName} from '../controls/Wording';
import {formatBytes} from '../locale/Formats';
import {t} from '../locale/Locale';
import {useGo} from '../shell/Go';
import {useLab} from '../store/LabContext';
import {colors} from '../theme/Colors';
import {space} from '../theme/Theme';

const isPicture = (mime) => /^image\/(jpeg|png|gif|webp)$/.test(mime);

/** The URI of a picture. There is none for another kind of file, or for one that is missing. */
export function useImageUri({path, mime} = {}) {
  const {attachments} = useLab();
  const [found, setFound] = useState({});
  useEffect(() => {
    if (isPicture(mime)) {
      attachments.imageUri({path}).then(
        (uri) => setFound({path, uri}),
        () => setFound({}),
      );
    }
  }, [attachments, path, mime]);
  return found.path === path ? found.uri : undefined;
}

/** A picture opens full screen, and any other file in the system's viewer. */
export function AttachmentCard({attachment, chip, onRemove}) {
  const lab = useLab();
  const go = useGo();
  const {attempt} = useFeedback();
  const uri = useImageUri(attachment);
  const {name, mime, size} = attachment;
  const open = () => (uri ? go.to('Picture', {attachment}) : attempt(() => lab.attachments.view(attachment)));

  return (
    <ItemCard
      label={spokenName(t('form.openAttachment', {name}), formatBytes(size))}
      thumbnail={
        <View style={styles.thumbnail}>
          {uri ? (
            <Image source={{uri}} resizeMethod="resize" aria-hidden style={styles.thumbnail} />
          ) : (
            <Icon name={mime === 'application/pdf' ? 'file-pdf-box' : 'file-outline'} size={28} />
          )}
        </View>
      }
      title={name}
      subtitle={formatBytes(size)}
      chip={chip}
      chevron={!onRemove}
      action={onRemove && {icon: 'close', label: t('form.removeAttachment', {name}), onPress: onRemove}}
      onPress={open}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    backgroundColor: colors.board,
  },
});
