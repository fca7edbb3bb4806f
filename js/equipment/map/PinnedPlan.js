import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../controls/Announcement';
import {Button} from '../../controls/Button';
import {Chip} from '../../controls/Chip';
import {useFeedback} from '../../controls/Feedback';
import {IconButton} from '../../controls/IconButton';
import {PickerSheet} from '../../controls/PickerSheet';
import {Text} from '../../controls/Text';
import {besideName, chipOf, nameOf} from '../../records/definitions/Describe';
import {stateOf} from '../../records/definitions/Values';
import {useGo} from '../../shell/Go';
import {LabScreen} from '../../shell/LabScreen';
import {useLab, useReadOnly} from '../../store/LabContext';
import {groupBy} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {pinOf} from './DepartmentMap';
import {FadedPin, FixedPin, MovablePin} from './MapPins';
import {ZoomablePlan} from './ZoomablePlan';

const draftFor = (device) => device && {device, pin: pinOf(device) ?? {x: 0.5, y: 0.5}};

function Legend({pinned, isPlacing}) {
  const {t} = useTranslation();
  useAnnouncement(isPlacing && t('equipment.map.howToPlace'));
  if (isPlacing || pinned.length === 0) {
    return (
      <Text variant="caption" muted>
        {t(isPlacing ? 'equipment.map.howToPlace' : 'equipment.map.noPins')}
      </Text>
    );
  }
  return [...groupBy(pinned, (device) => stateOf(device).id)].map(([status, alike]) => (
    <Chip key={status} {...chipOf(alike[0])} label={t(`equipment.map.legend.${status}`, {total: alike.length})} />
  ));
}

function ChooseDevice({devices, onChoose}) {
  const {t} = useTranslation();
  const go = useGo();
  const [isOpen, setOpen] = useState(false);
  const options = [...devices.filter((device) => !pinOf(device)), ...devices.filter(pinOf)].map((device) => ({
    value: device.id,
    label: nameOf(device),
    detail: joinParts(besideName(device, 'assetNo', 'location'), t(`equipment.map.${pinOf(device) ? 'on' : 'off'}`)),
  }));
  return (
    <>
      <Button icon="map-marker-plus-outline" label={t('equipment.map.place')} onPress={() => setOpen(true)} />
      <PickerSheet
        visible={isOpen}
        title={t('equipment.map.which')}
        options={options}
        emptyText={t('equipment.map.noDevices')}
        onChange={(id) => onChoose(devices.find((device) => device.id === id))}
        onCreate={() => go.add('equipment', {}, onChoose)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function DraftButtons({device, pin, onDone}) {
  const {t} = useTranslation();
  const {map} = useLab();
  const {attempt, toast} = useFeedback();

  async function finish(work, notice) {
    if (await attempt(work)) {
      toast(notice);
      onDone();
    }
  }

  const remove = () => finish(() => map.unpin(device.id), t('equipment.map.unpinned'));
  const save = () => finish(() => map.pin(device.id, pin), t('equipment.map.pinned'));
  return (
    <>
      {pinOf(device) && <Button kind="outlined" danger label={t('equipment.map.remove')} onPress={remove} />}
      <Button label={t('equipment.map.save')} onPress={save} />
    </>
  );
}

/** The map's screen, once there is a plan to show. */
export function PinnedPlan({picture, devices, chosenId, onImport}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const unpinnedChoice = devices.find((device) => device.id === chosenId && !pinOf(device));
  const [draft, setDraft] = useState(readOnly ? null : draftFor(unpinnedChoice));
  const place = readOnly ? undefined : (device) => setDraft(draftFor(device));
  const move = (pin) => setDraft({...draft, pin});
  const stop = () => setDraft(null);
  usePreventRemove(Boolean(draft), stop);
  const pinned = devices
    .filter((device) => pinOf(device) && device.id !== draft?.device.id)
    .sort((one, other) => (one.id === chosenId) - (other.id === chosenId));
  const OtherPin = draft ? FadedPin : FixedPin;

  const frame = draft
    ? {title: nameOf(draft.device), footer: <DraftButtons {...draft} onDone={stop} />}
    : {
        title: t('equipment.map.title'),
        actions: place && (
          <IconButton icon="image-edit-outline" label={t('equipment.map.replace')} onPress={onImport} />
        ),
        footer: place && <ChooseDevice devices={devices} onChoose={place} />,
      };
  return (
    <LabScreen scroll={false} {...frame}>
      <ZoomablePlan
        picture={picture}
        onTap={draft && move}
        legend={<Legend pinned={pinned} isPlacing={Boolean(draft)} />}>
        {(viewport) => (
          <>
            {pinned.map((device) => (
              <OtherPin
                key={device.id}
                {...viewport}
                device={device}
                pin={pinOf(device)}
                isChosen={!draft && device.id === chosenId}
                pinned={pinned}
                onPress={go.open}
                onLongPress={place}
              />
            ))}
            {draft && <MovablePin {...viewport} {...draft} onMove={move} />}
          </>
        )}
      </ZoomablePlan>
    </LabScreen>
  );
}
