import {weekdayOf} from '../../../js/utilities/Dates';

const TWICE = ['morning', 'afternoon'];
const WEEKEND = ['sat', 'sun'];

// `usual` is the mean and SD of what each place reads.
const PLACES = {
  fridge1: {location: 'Reagent fridge 1', min: 2, max: 8, slots: TWICE, usual: [4.4, 0.5]},
  fridge2: {location: 'Reagent fridge 2', min: 2, max: 8, slots: TWICE, usual: [5.1, 0.55]},
  freezer: {location: 'Control freezer', min: -25, max: -15, usual: [-20.5, 0.8]},
  archive: {location: 'Archive freezer', min: -86, max: -70, closedDays: WEEKEND, usual: [-79, 1.2]},
  room: {location: 'Core lab', min: 18, max: 26, usual: [22, 0.7]},
  air: {location: 'Core lab', parameter: 'humidity', min: 30, max: 70, usual: [47, 3]},
};

// By days ago, place and slot.
const EXCURSIONS = {
  '3 fridge2 afternoon': {value: 8.9, correctiveNote: 'Door found ajar, closed', contentsAffected: 'no'},
  '58 freezer': {value: -13.5, correctiveNote: 'Ice on the seal cleared. −19.5 °C an hour later.'},
  '142 fridge1 morning': {value: 10.4, correctiveNote: 'Engineer called', contentsAffected: 'moved'},
  '142 fridge1 afternoon': {value: 9.1, correctiveNote: 'Fan replaced. Empty until it holds its range.'},
  '201 room': {value: 26.8, correctiveNote: 'Air conditioning restarted by Estates'},
};
const MISSED = ['5 fridge1 afternoon', '26 freezer', '27 freezer', '170 room', '170 air'];
const READ_TODAY = ['fridge1', 'fridge2'];

export const environmentChapter = {
  async begin(story) {
    const inputs = Object.values(PLACES).map(({usual, ...limit}) => ({parameter: 'temperature', ...limit}));
    const limits = await story.lab.records.addMany('env_limit', inputs);
    story.limits = Object.fromEntries(Object.keys(PLACES).map((name, index) => [name, limits[index]]));
  },

  eachDay({lab, limits, staff, chance, day, daysAgo, at}) {
    const operatorId = chance.pick([staff.jun, staff.rita, staff.omar]).id;
    const minute = chance.between(0, 30);
    const readings = Object.entries(PLACES).flatMap(([name, {slots = [''], closedDays = [], usual}], stop) =>
      slots.flatMap((slot) => {
        const key = `${daysAgo} ${name} ${slot}`.trim();
        const isPending = daysAgo === 0 && (slot === 'afternoon' || !READ_TODAY.includes(name));
        if (isPending || MISSED.includes(key) || closedDays.includes(weekdayOf(day))) {
          return [];
        }
        const occurredAt = at(slot === 'afternoon' ? 15 : 7, minute + stop);
        const value = chance.normal(...usual).toFixed(1);
        return {limit: limits[name].id, slot, value, occurredAt, operatorId, ...EXCURSIONS[key]};
      }),
    );
    return lab.records.addMany('environment', readings);
  },
};
