// react-native-web measures the visual viewport. On a desktop the app's window is the phone-sized body instead.
window.visualViewport = {
  scale: 1,
  get width() {
    return document.body.clientWidth;
  },
  get height() {
    return document.body.clientHeight;
  },
  addEventListener: window.addEventListener.bind(window),
  removeEventListener: window.removeEventListener.bind(window),
};
