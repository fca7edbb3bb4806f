import {memo, startTransition, useEffect, useRef, useState} from 'react';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TabBar} from './controls/TabBar';
import {TakeBack} from './inspection/HandOver';
import {InspectionScreen} from './inspection/InspectionScreen';
import {RegistrationScreen} from './registration/RegistrationScreen';
import {screens} from './Screens';
import {FirstRunScreen} from './settings/FirstRunScreen';
import {usePinPrompts} from './settings/pins/PinPrompt';
import {SettingsScreen} from './settings/SettingsScreen';
import {CrashGuard} from './shell/CrashGuard';
import {useFreshDay} from './shell/FreshDay';
import {Leaving} from './shell/Go';
import {LabContext, RouteStore, useInspecting, useLab, useLabState} from './store/LabContext';
import {storeInView, wakeBeneath} from './store/StoreInView';
import {navigationTheme} from './theme/Theme';
import {WorkbenchScreen} from './workbench/WorkbenchScreen';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const READY_PAUSE_MS = 1000;

// Each visit gives a tab a new `route`, which none of them reads.
const kept = (Screen) => memo(Screen, () => true);

const TABS = [
  {name: 'Workbench', component: kept(WorkbenchScreen), icon: 'clipboard-check-outline'},
  {name: 'Registration', component: kept(RegistrationScreen), icon: 'view-grid-outline'},
  {name: 'Inspection', component: kept(InspectionScreen), icon: 'shield-search', readOnly: true},
  {name: 'Settings', component: kept(SettingsScreen), icon: 'cog-outline'},
];

function Route({route, navigation, children}) {
  const lab = useLab();
  const readOnly = useInspecting() || route.params?.readOnly;
  const [store] = useState(() => storeInView(lab.store, navigation, route.key));
  useEffect(() => store.connect(), [store]);
  const [isLeaving, setLeaving] = useState(false);
  return (
    <LabContext value={readOnly ? lab.inspector : lab}>
      <RouteStore value={store}>
        <View
          testID={`route-${route.name}`}
          aria-hidden={isLeaving || undefined}
          style={[styles.route, isLeaving && styles.leaving]}>
          <Leaving value={setLeaving}>
            <CrashGuard onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</CrashGuard>
          </Leaving>
        </View>
      </RouteStore>
    </LabContext>
  );
}

const drawRoute = (props) => <Route {...props} />;
const drawTabBar = (props) => <TabBar {...props} />;
const drawTakeBack = ({insets}) => <TakeBack insets={insets} />;

/** How many tabs are drawn ahead of their first visit: one more after each pause, so that launch waits for none. */
function useReadyTabs() {
  const [count, setCount] = useState(1);
  useEffect(() => {
    const timer = count < TABS.length && setTimeout(() => startTransition(() => setCount(count + 1)), READY_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count]);
  return count;
}

function Tabs() {
  const {t} = useTranslation();
  const isInspecting = useInspecting();
  const ready = useReadyTabs();
  return (
    <Tab.Navigator
      tabBar={isInspecting ? drawTakeBack : drawTabBar}
      screenLayout={drawRoute}
      screenOptions={{headerShown: false}}>
      {TABS.filter((tab) => tab.readOnly || !isInspecting).map(({name, component, icon, readOnly}, index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          initialParams={{readOnly}}
          options={{title: t(`shell.tabs.${name}`), tabBarIconName: icon, lazy: index >= ready}}
        />
      ))}
    </Tab.Navigator>
  );
}

function Routes() {
  const isSetUp = useLabState((state) => Boolean(state.settings.setUp && state.operator));
  const isInspecting = useInspecting();
  const home = isSetUp ? {Tabs} : {FirstRun: FirstRunScreen};
  const {store} = useLab();
  const root = useRef(null);
  // A swipe back that is held halfway shows the screen beneath, which may still hold another operator's private details.
  const listeners = {gestureStart: () => wakeBeneath(store, root.current)};
  return (
    <NavigationContainer
      ref={root}
      key={`${isSetUp} ${isInspecting}`}
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenLayout={drawRoute} screenListeners={listeners} screenOptions={{headerShown: false}}>
        {Object.entries({...home, ...screens.views, ...(!isInspecting && screens.editors)}).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigation({lab}) {
  useFreshDay(lab);
  usePinPrompts(lab);
  return (
    <LabContext value={lab}>
      <Routes />
    </LabContext>
  );
}

const styles = StyleSheet.create({
  route: {flex: 1},
  leaving: {pointerEvents: 'none'},
});
