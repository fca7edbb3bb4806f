import {Image, StyleSheet} from 'react-native';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {formatBytes} from '../locale/Formats';
import {t} from '../locale/Locale';
import {LabScreen} from '../shell/LabScreen';
import {useLab} from '../store/LabContext';
import {colors} from '../theme/Colors';
import {useImageUri} from './AttachmentCard';

export function PictureScreen({route}) {
  const {attachment} = route.params;
  const lab = useLab();
  const {attempt} = useFeedback();
  const uri = useImageUri(attachment);
  const view = () => attempt(() => lab.attachments.view(attachment));
  return (
    <LabScreen
      title={attachment.name}
      subtitle={formatBytes(attachment.size)}
      scroll={false}
      footer={<Button kind="outlined" icon="magnify-plus-outline" label={t('form.zoom')} onPress={view} />}>
      {uri && (
        <Image source={{uri}} resizeMode="contain" accessible aria-label={attachment.name} style={styles.picture} />
      )}
    </LabScreen>
  );
}

const styles = StyleSheet.create({
  picture: {flex: 1, backgroundColor: colors.text},
});
