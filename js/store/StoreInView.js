const routeShownBy = (route) => (route?.state ? route.state.routes[route.state.index] : route);

/** Lets the screen under the top one catch up with the lab, since it is about to be in view again. */
export function wakeBeneath(store, root) {
  const routeKey = routeShownBy(root.getRootState().routes.at(-2))?.key;
  store.setState(({revision}) => ({woken: {routeKey, revision}}));
}

/** The lab's store as one route hears it: while it is covered it hears nothing, and once it is back it catches up. */
export function storeInView(store, navigation, routeKey) {
  const listeners = new Set();

  function isInView() {
    const {woken, revision} = store.getState();
    return navigation.isFocused() || (woken?.routeKey === routeKey && woken.revision === revision);
  }

  const tell = () => isInView() && listeners.forEach((listener) => listener());
  return {
    ...store,
    isInView,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    connect() {
      const stops = [store.subscribe(tell), navigation.addListener('focus', tell)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
