const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs `npm run dev` on a free port. Resolves `{ url, stop }`. */
async function startDevServer() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, BROWSER: 'none', CI: '1' },
    stdio: ['ignore', 'pipe', 'pipe'],
    // A process group of its own, so that `stop` also ends Metro's workers.
    detached: true,
  });

  await new Promise((resolve, reject) => {
    let output = '';
    const appendOutput = chunk => {
      output += chunk;
      if (output.includes(url)) resolve();
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('exit', exitCode =>
      reject(new Error(`npm run dev exited with code ${exitCode}:\n${output}`)),
    );
  });
  return { url, stop: () => process.kill(-child.pid) };
}

module.exports = { startDevServer };
