import {defineConfig} from '@playwright/test';
import {createPlaywrightConfig} from '../tooling/createPlaywrightConfig';
import {DaytimeZone} from '../tooling/DaytimeZone';
import {outputDirectory, stack} from './support/settings';

// The demo data and Chromium both take their time zone from TZ, so today has logs at any hour.
process.env.TZ = new DaytimeZone().name;

// KEEP_DATA=1 reuses the database of the previous run, which saves the time to seed it.
const resetOption = process.env.KEEP_DATA ? '' : '--reset';

export default defineConfig(
  createPlaywrightConfig({
    stack,
    databaseCommand: `python -m dev.cli prepare-database ${resetOption} && python -m dev.cli seed`,
    outputDirectory,
  }),
  {
    testDir: 'scenes',
    testMatch: '*.ts',
    fullyParallel: true,
    workers: '75%',
    use: {screenshot: 'off'},
  },
);
