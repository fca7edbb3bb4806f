const app = document.getElementById('app');

// react-native-web measures the visual viewport. On a desktop the app's window is the phone-sized frame instead.
window.visualViewport = {
  scale: 1,
  get width() {
    return app.clientWidth;
  },
  get height() {
    return app.clientHeight;
  },
  addEventListener: window.addEventListener.bind(window),
  removeEventListener: window.removeEventListener.bind(window),
};
