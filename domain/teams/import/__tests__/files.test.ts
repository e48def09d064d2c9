import { maxImportBytes } from '../../../../data/teams/import/limits';
import { buildWorkbook } from '../../../../test/support/workbook';
import { range } from '../../../lists';
import { readSheetsFromFile, readSheetsFromText } from '../files/readSheets';
import { buildSchedulePreview } from '../schedule/preview';
import { getEventFields, previewOptions, previewSchedule, toImportFile } from './helpers';

// Phones load fflate's browser build, whose async functions need a Worker that Hermes lacks.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const readCells = (text) => readSheetsFromText(text)[0].rows.map((row) => row.cells);

async function previewWorkbook(rowsBySheet, answers = {}) {
  const sheets = await readSheetsFromFile(toImportFile('Season.XLSX', buildWorkbook(rowsBySheet)));
  return buildSchedulePreview(sheets, [], { ...previewOptions, answers });
}

describe('delimited text', () => {
  test.each([
    ['commas', 'Date,Place\n"Mar 9, 2027","Río Park, Field 3"'],
    ['semicolons', 'Date;Place\nMar 9, 2027;Río Park, Field 3'],
    ['tabs', 'Date\tPlace\nMar 9, 2027\tRío Park, Field 3'],
    ['spaces before quotes', 'Date, Place\n"Mar 9, 2027", "Río Park, Field 3"'],
    ['a BOM and mixed line endings', '\uFEFFDate;Place\r\n\rMar 9, 2027;Río Park, Field 3\n'],
    [
      'decomposed accents and no-break spaces',
      'Date;Place\nMar\u00a09, 2027;Ri\u0301o Park, Field 3',
    ],
  ])('reads %s', (_, text) => {
    expect(readCells(text)).toEqual([
      ['Date', 'Place'],
      ['Mar 9, 2027', 'Río Park, Field 3'],
    ]);
  });

  test('counts the lines inside a quoted cell', () => {
    const [{ rows }] = readSheetsFromText('a,b\n"one\ntwo",c\n\nd,e');
    expect(rows.map((row) => row.line)).toEqual([1, 2, 5]);
  });

  test('names the line of an unclosed quote', () => {
    expect(() => readCells('a,b\nc,d\n"e,f\ng,h')).toThrow('Line 3 has a stray or unclosed');
  });

  test('refuses text that is not UTF-8', async () => {
    const file = toImportFile('season.csv', Buffer.from('Date,Opponent\n3/13/27,Río', 'latin1'));
    await expect(readSheetsFromFile(file)).rejects.toThrow('Save it as “CSV UTF-8”');
  });
});

describe('XLSX', () => {
  const march13 = { date: 46459 };
  const games = [
    ['Date', 'Time', 'Length', 'Opponent'],
    [march13, { time: 0.7708333333333333 }, 90, 'Río Rovers'],
  ];

  test('reads date, time and number cells', async () => {
    expect(getEventFields(await previewWorkbook({ Games: games }))).toMatchObject([
      { day: '2027-03-13', startTime: '18:30', endTime: '20:00', opponent: 'Río Rovers' },
    ]);
  });

  test('reads ISO date cells as wall-clock values', async () => {
    const row = [{ iso: '2027-03-13T00:00:00' }, { iso: '18:29:59.999999999' }];
    expect(getEventFields(await previewWorkbook({ Games: [games[0], row] }))).toMatchObject([
      { day: '2027-03-13', startTime: '18:30' },
    ]);
  });

  test('reports a problem with the worksheet’s row number', async () => {
    const { problems } = await previewWorkbook({ Games: [[], [], ...games, [], ['soon', '9am']] });
    expect(problems).toMatchObject([{ line: 6 }]);
  });

  test('preselects the worksheet that holds a schedule', async () => {
    const { questions } = await previewWorkbook({ Cover: [['Welcome']], Games: games });
    expect(questions).toMatchObject([{ id: 'sheet', answer: 'Games' }]);
  });

  test('reads a worksheet over 512 KB without a Worker', async () => {
    const rows = range(2000).map((index) => [
      march13,
      '9am',
      60,
      `Team ${index}`,
      'note '.repeat(50),
    ]);
    const preview = await previewWorkbook({ Games: [[...games[0], 'Notes'], ...rows] });
    expect(preview.rows).toHaveLength(2000);
  });

  test('refuses a file that is not an XLSX archive', async () => {
    const file = toImportFile('season.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
    await expect(readSheetsFromFile(file)).rejects.toThrow('Save it as .xlsx or CSV');
  });
});

describe('limits', () => {
  test('refuses a file over 2 MB without reading it', async () => {
    const file = { name: 'big.csv', byteCount: maxImportBytes + 1, readBytes: jest.fn() };
    await expect(readSheetsFromFile(file)).rejects.toThrow('over 2 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('refuses 2,001 rows', () => {
    const preview = previewSchedule(['Date,Time', ...range(2001).map(() => '3/13/27,9am')]);
    expect(preview).toMatchObject({
      rows: [],
      blockingError: expect.stringContaining('up to 2,000 rows'),
    });
  });

  test('refuses an empty file', () => {
    expect(() => readCells(' \n,,\n')).toThrow('empty');
  });
});
