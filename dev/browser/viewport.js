// react-native-web takes the window's size from visualViewport. On a wide window the app's window
// is the phone-sized body that preview.css draws.
Object.defineProperties(window.visualViewport, {
  width: { get: () => document.body.clientWidth },
  height: { get: () => document.body.clientHeight },
});

new ResizeObserver(() => window.visualViewport.dispatchEvent(new Event('resize'))).observe(
  document.body,
);
