const { once } = require('node:events');

module.exports = async function stopDemoBackend() {
  globalThis.demoBackendProcess.disconnect();
  await once(globalThis.demoBackendProcess, 'exit');
};
