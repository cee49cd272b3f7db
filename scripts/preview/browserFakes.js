// Runs in the page before the app. Headless Chromium has no voices, and its storage never fails.
// The keys "hasNoVoices" and "isDatabaseBroken" in localStorage select the failure states.
(function installBrowserFakes() {
  const voices = [
    { voiceURI: 'us', name: 'American English', lang: 'en-US', localService: true },
    { voiceURI: 'gb', name: 'British English', lang: 'en-GB', localService: true },
  ];
  window.SpeechSynthesisUtterance = class {};
  speechSynthesis.getVoices = () => (localStorage.getItem('hasNoVoices') ? [] : voices);
  speechSynthesis.speak = () => {};

  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (...parameters) {
    if (localStorage.getItem('isDatabaseBroken')) throw new Error('Simulated database failure');
    postMessage.apply(this, parameters);
  };
})();
