import { execFileSync } from 'node:child_process';

export default function buildWhatIsStale() {
  execFileSync(process.execPath, ['scripts/build.js'], { stdio: 'inherit' });
}
