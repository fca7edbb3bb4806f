import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {useFeedback} from '../../controls/Feedback';
import {ItemCard} from '../../controls/ItemCard';
import {Sheet} from '../../controls/Sheet';
import {Text} from '../../controls/Text';
import {useLab} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {RuleError} from '../../utilities/Errors';

const SOURCES = {imageFiles: 'file-image-outline', photos: 'image-outline', camera: 'camera-outline'};

async function pictureOf(lab, file) {
  const uri = await lab.attachments.imageUri(file);
  return new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({uri, width, height}),
      () => reject(new RuleError('equipment.map.notAPicture', {name: file.name})),
    ),
  );
}

async function loadPlan(lab) {
  const file = await lab.map.plan();
  try {
    return {picture: file && (await pictureOf(lab, file))};
  } catch (error) {
    return {error};
  }
}

/** `{picture: {uri, width, height}}`, with no picture when there is no plan, or `{error}` when it cannot be shown. */
export const useFloorPlan = () => useLabQuery(loadPlan);

useFloorPlan.readAhead = ({read}) => read(loadPlan);

export function ImportPlanSheet({replaces, onClose}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt, toast} = useFeedback();

  async function importFrom(source) {
    onClose();
    const file = await lab.attachments.pick(source);
    if (file) {
      await pictureOf(lab, file);
      await lab.map.setPlan(file);
      toast(t('equipment.map.imported'));
    }
  }

  return (
    <Sheet visible title={t(replaces ? 'equipment.map.replace' : 'equipment.map.import')} onClose={onClose}>
      {replaces && <Text muted>{t('equipment.map.pinsStay')}</Text>}
      {Object.entries(SOURCES).map(([source, icon]) => (
        <ItemCard
          key={source}
          icon={icon}
          title={t(`equipment.map.sources.${source}`)}
          onPress={() => attempt(() => importFrom(source))}
        />
      ))}
    </Sheet>
  );
}
