import manifest from '../package.json' with { type: 'json' };
import { SERVER_DIRECTORY } from '../src/config.js';
import { findBuildViolations } from './build/find-build-violations.js';

const violations = findBuildViolations(SERVER_DIRECTORY, Object.keys(manifest.dependencies));
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('dist/ needs only the production dependencies, and has nothing from dev/.');
}
