import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';
import { ignoreStaleRemovals } from '../ignoreStaleRemovals';

const routeNames = ['Tabs', 'Listing', 'Thread', 'Book', 'Receipt'];
const routes = ['Tabs', 'Listing', 'Thread'].map((name) => ({ name, key: name }));
const state = { key: 'stack', index: 2, routes, routeNames, preloadedRoutes: [] };

function getRouteNamesAfter(action) {
  const options = { routeNames, routeParamList: {}, routeGetIdList: {} };
  const nextState = ignoreStaleRemovals(StackRouter({})).getStateForAction(state, action, options);
  return nextState.routes.map(({ name }) => name);
}

test.each([
  CommonActions.goBack(),
  StackActions.replace('Receipt'),
  StackActions.popTo('Tabs'),
  StackActions.popToTop(),
])('$type from a closed route changes nothing', (action) => {
  expect(getRouteNamesAfter({ ...action, source: 'Book' })).toEqual(['Tabs', 'Listing', 'Thread']);
});

test('a covered route cannot close the top route', () => {
  const action = { ...CommonActions.goBack(), source: 'Listing' };
  expect(getRouteNamesAfter(action)).toEqual(['Tabs', 'Listing', 'Thread']);
});

test('the top route closes itself', () => {
  const action = { ...CommonActions.goBack(), source: 'Thread' };
  expect(getRouteNamesAfter(action)).toEqual(['Tabs', 'Listing']);
});

test('the hardware back button closes the top route', () => {
  expect(getRouteNamesAfter(CommonActions.goBack())).toEqual(['Tabs', 'Listing']);
});

test('a native dismissal removes its route even when covered', () => {
  const action = { ...StackActions.pop(), source: 'Listing', target: 'stack' };
  expect(getRouteNamesAfter(action)).toEqual(['Tabs', 'Thread']);
});
