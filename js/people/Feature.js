import {AUTHORIZATION, standingToday} from './Authorizations';
import {peopleImporters} from './Importers';
import {hasLeft} from './Staff';

export const peopleFeature = {
  rules: [
    {for: AUTHORIZATION, live: standingToday},
    {for: 'operator', hasGone: hasLeft},
    {for: 'personnel.profile', switches: ({values}) => values.person},
  ],
  importers: peopleImporters,
};
