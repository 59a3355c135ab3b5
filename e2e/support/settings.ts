import path from 'node:path';
import {buildDirectory} from '../../dev/tooling/paths';
import {createTestStack} from '../../dev/tooling/stack';

export const stack = createTestStack();
export const outputDirectory = path.join(buildDirectory, 'e2e');
// Playwright empties the results directory before each run.
export const mailDirectory = path.join(outputDirectory, 'results/mail');
