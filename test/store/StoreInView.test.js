import {createStore} from 'zustand/vanilla';
import {storeInView, wakeBeneath} from '../../js/store/StoreInView';

function coveredRoute() {
  const store = createStore(() => ({revision: 0}));
  const focus = createStore(() => false);
  const navigation = {isFocused: focus.getState, addListener: (event, listener) => focus.subscribe(listener)};
  const view = storeInView(store, navigation, 'workbench');
  const heard = [];
  view.connect();
  view.subscribe(() => heard.push(view.getState().revision));
  const change = () => store.setState(({revision}) => ({revision: revision + 1}));
  return {store, heard, change, uncover: () => focus.setState(true)};
}

test('a covered route hears of changes once, when it is back, and then of each', () => {
  const {heard, change, uncover} = coveredRoute();
  change();
  change();
  uncover();
  change();
  expect(heard).toEqual([2, 3]);
});

test('it hears at once that the phone has changed hands', () => {
  const {store, heard, change} = coveredRoute();
  store.setState({operator: {id: 'colleague'}, revision: 1});
  change();
  expect(heard).toEqual([1]);
});

const formOverTab = (index) => ({
  getRootState: () => ({
    routes: [{key: 'tabs', state: {index, routes: [{key: 'workbench'}, {key: 'settings'}]}}, {key: 'form'}],
  }),
});

test('one that is woken catches up, and hears no later change while it stays covered', () => {
  const {store, heard, change} = coveredRoute();
  change();
  wakeBeneath(store, formOverTab(1));
  expect(heard).toEqual([]);

  wakeBeneath(store, formOverTab(0));
  change();
  expect(heard).toEqual([1]);
});
