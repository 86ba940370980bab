/** Exits with one sentence if the server's virtual environment is missing or incomplete. */
import { spawnSync } from 'node:child_process';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

if (spawnSync('server/.venv/bin/python', ['-c', 'import uvicorn, pytest']).status !== 0) {
  console.error(`The server's packages are missing; install them with: ${INSTALL_COMMAND}`);
  process.exit(1);
}
