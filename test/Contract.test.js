import {checkFeature, checkScreens} from '../js/Contract';

const Part = () => null;

test.each([
  [{rule: []}, 'rule'],
  [{rules: [{for: 'equipment', afterwrite() {}}]}, 'afterwrite'],
  [{planners: {own: {tracksOf: {}, plans() {}}}}, 'plans'],
  [{planners: {own: {tracksOf: {calibration() {}}}}}, 'calibration'],
  [{deadlines: [{for: 'document', key: 'nextReview'}]}, 'nextReview'],
])('a feature with a misspelt name is refused: %j', (feature, name) => {
  expect(() => checkFeature(feature)).toThrow(`is called ${name}`);
});

test.each([
  [{view: {}}, 'view'],
  [{parts: [{slot: 'workbench.board', Part}]}, 'workbench.board'],
  [{parts: [{slot: 'form.valeu', for: 'environment', Part}]}, 'form.valeu'],
  [{parts: [{slot: 'record', for: 'equipmnet', Part}]}, 'equipmnet'],
  [{parts: [{slot: 'clause', for: '6.44', Part}]}, '6.44'],
  [{parts: [{slot: 'record', edit: true, Part}]}, 'edit'],
  [{opens: {equipment: 'Device'}}, 'Device'],
])('screens with a misspelt name are refused: %j', (screens, name) => {
  expect(() => checkScreens(screens)).toThrow(`is called ${name}`);
});
