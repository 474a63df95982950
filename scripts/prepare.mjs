// npm runs `prepare` when it packs the project or installs it from git, which need the built app,
// and also on a plain install inside a checkout, which does not.
import { execSync } from 'node:child_process';

const packing = process.env.npm_command === 'pack';
const installedElsewhere = !process.env.INIT_CWD?.startsWith(process.cwd());

if (packing || installedElsewhere) {
  // Progress goes to stderr, since `npm pack` prints its result on stdout.
  execSync('npm run build', { stdio: ['ignore', process.stderr, process.stderr] });
}
