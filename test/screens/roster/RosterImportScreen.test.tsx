import {screen} from '@testing-library/react-native';
import type {FakeFileService} from '../../../dev/fakes/FakeFileService';
import type {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import {
  MAX_ROSTER_BYTES,
  type ImportReport,
} from '../../../src/services/roster';
import {renderApp, setOnline} from '../../support/renderApp';
import {pressButton, pressControl} from '../../support/userActions';

const file = {name: '9B.csv', size: 120, formValue: new Blob([])};
const row = {sheetName: null, rowNumber: 7, displayName: 'Umar Wali'};
const placement = {schoolId: 'school-boys', clubId: 1, className: '8A'};

let api: InMemoryApi;
let fileService: FakeFileService;

beforeEach(async () => {
  ({api, fileService} = await renderApp({profile: adminProfile}));
  fileService.fileToPick = file;
  await pressButton('Import a spreadsheet');
});

async function selectOption(fieldName: RegExp, optionName: string) {
  await pressButton(fieldName);
  await pressControl('radio', optionName);
}

async function chooseFileAndDefaults() {
  await pressButton('Choose a file');
  await selectOption(/^School, Choose/, "Al-Noor Girls' School");
  await selectOption(/^Club, Choose/, 'Writing & Journalism');
}

async function openPreview(report: Partial<ImportReport> = {}) {
  Object.assign(api.state.seasons.importReport, report);
  await chooseFileAndDefaults();
  await pressButton('Preview the import');
}

function listUploadedForms() {
  return api
    .listRequests('POST /students/import')
    .map(({body}) =>
      Object.fromEntries(body as FormData & Iterable<[string, unknown]>),
    );
}

describe('choosing a file', () => {
  it('stays on the first step when the picker is cancelled', async () => {
    fileService.fileToPick = null;

    await pressButton('Choose a file');

    expect(screen.getByRole('button', {name: 'Choose a file'})).toBeEnabled();
  });

  it('refuses a file above the size limit without uploading it', async () => {
    fileService.fileToPick = {...file, size: MAX_ROSTER_BYTES + 1};

    await pressButton('Choose a file');

    expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
    expect(api.listRequests('POST /students/import/columns')).toEqual([]);
  });

  it('explains why the server refused a file', async () => {
    api.handlers['POST /students/import/columns'] = () =>
      refuseRequest(422, 'roster_too_many_rows');

    await pressButton('Choose a file');

    expect(screen.getByText(/more than 20,000 rows/)).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    await setOnline(api, false);

    expect(screen.getByRole('button', {name: 'Choose a file'})).toBeDisabled();
  });

  it('shares the template', async () => {
    await pressButton('Share a template');

    expect(fileService.sharedWorkbooks).toMatchObject([
      {baseName: 'qandil-roster'},
    ]);
  });
});

describe('options', () => {
  it('asks for a required column that was not recognised', async () => {
    api.state.seasons.rosterColumns.mapping.email = null;

    await chooseFileAndDefaults();

    expect(screen.getByText('Choose the e-mail column')).toBeOnTheScreen();
  });

  it('sends the column that the admin picked', async () => {
    api.state.seasons.rosterColumns.mapping.email = null;
    await chooseFileAndDefaults();

    await selectOption(/^E-mail/, 'Mail');
    await pressButton('Preview the import');

    expect(listUploadedForms()[0]?.mapping).toContain('"email":1');
  });

  it('are kept after going back from the preview', async () => {
    await openPreview();

    await pressButton('Back');

    expect(
      screen.getByRole('button', {name: 'Club, Writing & Journalism'}),
    ).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('is a dry run with the chosen defaults', async () => {
    await openPreview();

    expect(listUploadedForms()).toMatchObject([
      {dryRun: 'true', schoolId: 'school-girls', clubId: '7'},
    ]);
  });

  it('lists a skipped row with its number and cause', async () => {
    await openPreview({
      rowErrors: [{...row, code: 'unknown_club', value: 'Chess'}],
    });

    expect(screen.getByText('Row 7')).toBeOnTheScreen();
    expect(screen.getByText(/no club called “Chess”/)).toBeOnTheScreen();
  });

  it('points out a new name on a known address', async () => {
    await openPreview({
      createdRows: [
        {
          ...row,
          email: 'home@example.org',
          placement,
          sharesEmailWith: 'Omar Wali',
        },
      ],
    });

    expect(screen.getByText('Same e-mail as Omar Wali')).toBeOnTheScreen();
  });

  it('states the coins that a club change converts', async () => {
    await openPreview({
      createdRows: [],
      updatedRows: [
        {
          ...row,
          studentId: 'student-1',
          previousPlacement: placement,
          placement: {...placement, clubId: 2},
          convertedClubCoins: 240,
        },
      ],
    });

    expect(screen.getByText('240 ARTS become Skill Coins')).toBeOnTheScreen();
  });

  it('says when the file changes nothing', async () => {
    await openPreview({createdCount: 0, createdRows: []});

    expect(screen.getByText('Everything is up to date')).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('imports the file and reports the result', async () => {
    await openPreview();

    await pressButton('Import 1 student');

    expect(listUploadedForms()[1]).toMatchObject({
      dryRun: 'false',
      clubId: '7',
    });
    expect(screen.getByText('Your students are in')).toBeOnTheScreen();
  });

  it('can be repeated after a timeout', async () => {
    await openPreview();
    api.failure = 'timeout';

    await pressButton('Import 1 student');

    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Import 1 student'}),
    ).toBeEnabled();
  });
});
