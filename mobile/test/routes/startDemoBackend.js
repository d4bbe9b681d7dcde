const { fork } = require('node:child_process');

/** The server is ESM that Jest's React Native transform cannot load, so it runs in a child process. */
module.exports = async function startDemoBackend() {
  const backendProcess = fork(require.resolve('./demoBackend.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.demoBackendProcess = backendProcess;
  const demo = await new Promise((resolve, reject) => {
    backendProcess.once('message', resolve);
    backendProcess.once('exit', (exitCode) => reject(new Error(`demoBackend.mts exited with code ${exitCode}`)));
  });
  process.env.DEMO_BACKEND = JSON.stringify(demo);
};
