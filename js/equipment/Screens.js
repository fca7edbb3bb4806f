import {useTranslation} from 'react-i18next';
import {RecordBoard} from '../form/RecordBoard';
import {mapProps} from '../shell/Parts';
import {StandingBoard} from '../standing/ProblemCard';
import {StepsDone, StepTicks} from './Checklist';
import {DuePlans} from './DuePlans';
import {NEEDS_USE} from './EntryRules';
import {EquipmentScreen} from './EquipmentScreen';
import {MapLink} from './map/MapLinks';
import {MapScreen} from './map/MapScreen';
import {ReturnFromFault, ReturnFromForm} from './ReturnToService';
import {FAULT} from './Status';

const STOPPED = {of: 'equipment', state: 'out_of_service'};

/** A stopped device's QC leaves the Workbench, so the Workbench says why. */
function OutOfServiceBoard() {
  const {t} = useTranslation();
  return <RecordBoard title={t('equipment.stopped')} filter={STOPPED} bySection most={3} />;
}

const AfterFailure = mapProps(
  StandingBoard,
  ({record: {values, links}}) => values.outcome === 'fail' && {record: links.device},
);

export const equipmentScreens = {
  views: {Equipment: EquipmentScreen, DepartmentMap: MapScreen},
  opens: {equipment: 'Equipment', floor_plan: 'DepartmentMap'},
  parts: [
    {slot: 'workbench.attention', Part: OutOfServiceBoard},
    {slot: 'record.top', for: 'calibration', edits: true, Part: AfterFailure},
    {slot: 'record.top', for: 'maintenance.plan', Part: StandingBoard},
    {slot: 'list', for: 'equipment', Part: MapLink},
    {slot: 'clause', for: '6.4', Part: MapLink},
    {slot: 'form.plan', for: 'maintenance.performed', Part: DuePlans},
    {slot: 'form.plan', for: 'maintenance.performed', Part: StepTicks},
    {slot: 'record', for: 'maintenance.performed', Part: StepsDone},
    {slot: 'record', for: FAULT, edits: true, Part: ReturnFromFault},
    {slot: 'form.device', for: NEEDS_USE, Part: ReturnFromForm},
    {slot: 'form.series', for: NEEDS_USE, Part: ReturnFromForm},
  ],
  quickAdd: {[FAULT]: 50},
  firstSteps: {equipment: 20, 'maintenance.plan': 28},
};
