const routeShownBy = (route) => (route?.state ? route.state.routes[route.state.index] : route);

/** Lets the screen under the top one catch up with the lab, since it is about to be in view again. */
export function wakeBeneath(store, root) {
  const routeKey = routeShownBy(root.getRootState().routes.at(-2))?.key;
  store.setState(({revision}) => ({woken: {routeKey, revision}}));
}

/**
 * The lab's store as one route hears it, which catches up once it is back. While covered it hears only of a change of
 * operator, or it would come back showing what the last one was allowed to see.
 */
export function storeInView(store, navigation, routeKey) {
  const listeners = new Set();
  let changedHandsAt;

  function isInView() {
    const {woken, revision} = store.getState();
    return (
      navigation.isFocused() ||
      changedHandsAt === revision ||
      (woken?.routeKey === routeKey && woken.revision === revision)
    );
  }

  const tell = () => isInView() && listeners.forEach((listener) => listener());

  function hear({operator, revision}, before) {
    changedHandsAt = operator?.id === before.operator?.id ? changedHandsAt : revision;
    tell();
  }

  return {
    ...store,
    isInView,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    connect() {
      const stops = [store.subscribe(hear), navigation.addListener('focus', tell)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
