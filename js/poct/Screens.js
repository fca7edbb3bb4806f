import {ReadinessScreen} from './ReadinessScreen';
import {ClauseReadiness, DeviceReadiness} from './ReadinessSummary';

export const poctScreens = {
  views: {PoctReadiness: ReadinessScreen},
  parts: [
    {slot: 'clause', for: ['A', 'A.3'], Part: ClauseReadiness},
    {slot: 'record', for: 'equipment', Part: DeviceReadiness},
  ],
};
