import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../controls/EmptyState';
import {Loading} from '../../controls/Loading';
import {errorText} from '../../locale/Locale';
import {LabScreen} from '../../shell/LabScreen';
import {useReadOnly} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {ImportPlanSheet, useFloorPlan} from './FloorPlan';
import {PinnedPlan} from './PinnedPlan';

function NoPlan({error, onImport}) {
  const {t} = useTranslation();
  const readOnly = useReadOnly();
  const hint = t(readOnly ? 'equipment.map.noneImported' : 'equipment.map.hint');
  return (
    <EmptyState
      icon="floor-plan"
      title={t(error ? 'equipment.map.cannotShow' : 'equipment.map.empty')}
      message={error ? errorText(error) : hint}
      action={!readOnly && {label: t('equipment.map.import'), onPress: onImport}}
    />
  );
}

/** Route `DepartmentMap`. Given a `deviceId`, it names that device's pin, or starts by placing one. */
export function MapScreen({route}) {
  const {t} = useTranslation();
  const plan = useFloorPlan();
  const devices = useLabQuery((lab) => lab.map.devices());
  const [isImporting, setImporting] = useState(false);
  const onImport = () => setImporting(true);
  return (
    <>
      {plan?.picture && devices ? (
        <PinnedPlan picture={plan.picture} devices={devices} chosenId={route.params.deviceId} onImport={onImport} />
      ) : (
        <LabScreen title={t('equipment.map.title')}>
          {plan && devices ? <NoPlan error={plan.error} onImport={onImport} /> : <Loading />}
        </LabScreen>
      )}
      {isImporting && <ImportPlanSheet replaces={Boolean(plan.picture)} onClose={() => setImporting(false)} />}
    </>
  );
}
