import {AUTHORIZATION, standingToday} from './Authorizations';

export const peopleFeature = {
  rules: [{for: AUTHORIZATION, live: standingToday}],
};
