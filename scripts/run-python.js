// Runs the Python of server/.venv in server/, with this script's arguments.
const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const serverDirectory = path.join(__dirname, '..', 'server');
const pythonPath = path.join(serverDirectory, '.venv', 'bin', 'python');

if (!existsSync(pythonPath)) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.lock',
  );
  process.exit(1);
}

const python = spawn(pythonPath, process.argv.slice(2), { cwd: serverDirectory, stdio: 'inherit' });
python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => python.kill('SIGTERM'));
}
