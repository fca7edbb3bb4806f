import {AUTHORIZATION, standingToday} from './Authorizations';

export const peopleSubject = {
  rules: [{for: AUTHORIZATION, live: standingToday}],
};
