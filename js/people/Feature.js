import {authorizationRenewals, authorizationRules} from './Authorizations';
import {peopleImporters} from './Importers';
import {AUTHORIZATION} from './PersonStanding';
import {hasLeft} from './Staff';

export const peopleFeature = {
  rules: [
    authorizationRules,
    {for: 'test_menu', switches: ({id, values}) => [id, values.device]},
    {for: 'operator', hasGone: hasLeft},
    {for: 'personnel.profile', switches: ({values}) => values.person},
  ],
  importers: peopleImporters,
  deadlines: [{for: AUTHORIZATION, key: 'validUntil', renewals: authorizationRenewals}],
};
