import path from 'node:path';
import { ROOT } from './expoExport';
import { releaseExport } from './releaseExport';

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

releaseExport(path.join(ROOT, 'dist/phones'), ['-p', 'ios', '-p', 'android', ...bytecode]);
