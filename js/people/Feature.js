import {authorizationRenewals, authorizationRules, replanRenewals} from './Authorizations';
import {peopleImporters} from './Importers';
import {recordMany} from './many/ManyAtOnce';
import {AUTHORIZATION} from './PersonStanding';
import {hasLeft} from './Staff';
import {testDeviceRules} from './TestMenu';

export const peopleFeature = {
  rules: [
    authorizationRules,
    testDeviceRules,
    {for: ['test_menu', 'equipment'], afterWrite: replanRenewals},
    {for: 'operator', hasGone: hasLeft},
    {for: 'personnel.profile', switches: ({values}) => values.person},
  ],
  services: {people: (lab) => ({recordMany: (values) => lab.write((scope) => recordMany(scope, values))})},
  importers: peopleImporters,
  deadlines: [{for: AUTHORIZATION, key: 'validUntil', renewals: authorizationRenewals}],
};
