import path from 'node:path';
import {buildDirectory} from '../../tooling/paths';
import {createTestStack} from '../../tooling/stack';

export const stack = createTestStack({
  portOffset: 3,
  databaseSuffix: '_screenshots',
});
export const outputDirectory = path.join(buildDirectory, 'screenshots');
export const fontScale = Number(process.env.FONT_SCALE ?? 1);
