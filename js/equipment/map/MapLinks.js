import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Card} from '../../controls/Card';
import {Icon} from '../../controls/Icon';
import {useMeasuredWidth} from '../../controls/MeasuredWidth';
import {Text} from '../../controls/Text';
import {isInactive} from '../../records/definitions/Values';
import {useGo} from '../../shell/Go';
import {LinkCard} from '../../shell/LinkCard';
import {useReadOnly} from '../../store/LabContext';
import {colors} from '../../theme/Colors';
import {space} from '../../theme/Theme';
import {pinOf} from './DepartmentMap';
import {useFloorPlan} from './FloorPlan';
import {Pin} from './Pin';
import {PIN_SIZE} from './PinShape';

const STRIP_HEIGHT = 128;
const TIP_FROM_TOP = (STRIP_HEIGHT + PIN_SIZE) / 2 - space.sm;

export function MapLink() {
  const {t} = useTranslation();
  return (
    <LinkCard
      to="DepartmentMap"
      icon="floor-plan"
      title={t('equipment.map.title')}
      subtitle={t('equipment.map.purpose')}
    />
  );
}

/** The band of the plan in which a device stands. */
function PlanStrip({picture, device}) {
  const [width, onLayout] = useMeasuredWidth();
  const height = (width * picture.height) / picture.width;
  const {x, y} = pinOf(device);
  return (
    <View aria-hidden onLayout={onLayout} style={styles.strip}>
      <Image
        source={{uri: picture.uri}}

        style={[styles.plan, {width, height, top: TIP_FROM_TOP - y * height}]}
      />
      <View style={[styles.pin, {left: x * width - PIN_SIZE / 2}]}>
        <Pin device={device} />
      </View>
    </View>
  );
}

export function MapLocation({device}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const plan = useFloorPlan();
  const params = {deviceId: device.id};
  if (plan?.picture && pinOf(device)) {
    return (
      <Card label={t('equipment.map.show')} onPress={() => go.to('DepartmentMap', params)}>
        <PlanStrip picture={plan.picture} device={device} />
        <View style={styles.caption}>
          <Text variant="label" tone="info">
            {t('equipment.map.show')}
          </Text>
          <Icon name="chevron-right" size={20} />
        </View>
      </Card>
    );
  }
  const canPin = plan && !readOnly && !isInactive(device);
  return (
    canPin && (
      <LinkCard to="DepartmentMap" params={params} icon="map-marker-plus-outline" title={t('equipment.map.pinIt')} />
    )
  );
}

MapLocation.readAhead = useFloorPlan.readAhead;

const styles = StyleSheet.create({
  strip: {height: STRIP_HEIGHT, overflow: 'hidden', borderRadius: space.sm, backgroundColor: colors.board},
  plan: {position: 'absolute'},
  pin: {position: 'absolute', top: TIP_FROM_TOP - PIN_SIZE},
  caption: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
