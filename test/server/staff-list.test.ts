import { describe, expect, test } from 'vitest';
import { parseStaffList } from '../../server/src/imports/parse-staff-list';
import { planImport } from '../../server/src/imports/plan-import';

function planText(
  text: string,
  photoNames: string[] = [],
  employees: { code: string; name: string }[] = [],
) {
  return planImport(
    parseStaffList(Buffer.from(text)),
    photoNames.map(name => ({ name, path: name })),
    employees,
  );
}

describe('a staff list', () => {
  test.each([
    ['that is clean', 'code,name\n007,Zoë Müller\nE2,Lê Đức\n'],
    ['with a BOM and CRLF', '\uFEFFcode,name\r\n007,Zoë Müller\r\nE2,Lê Đức'],
    ['with mixed line ends', 'code,name\r007,Zoë Müller\r\nE2,Lê Đức\n'],
    [
      'with semicolons under a title',
      'Staff, March, final;\n;\n CODE ;Name\n007;Zoë Müller\n;\n\nE2;Lê Đức\n',
    ],
    [
      'with tabs and other columns',
      'ID\tFull Name\tEmployee No.\n1\tZoë Müller\t007\n2\tLê Đức\tE2\n',
    ],
    ['with first and last names', 'Staff ID,Last name,First name\n007,Müller,Zoë\nE2,Đức,Lê\n'],
    [
      'with a separator line and a protected code',
      'sep=,\ncode,name\n"=""007""",Zoë Müller\nE2,Lê Đức,,\n',
    ],
    [
      'with stray spaces and decomposed accents',
      'code,name\n 007 ,Zoë\u00a0 Müller \nE2,Lê Đức\n'.normalize('NFD'),
    ],
    ['with name and surname', 'Code,Name,Surname\n007,Zoë,Müller\nE2,Lê,Đức\n'],
    ['with a code saved as a decimal', 'code,name\n007.0,Zoë Müller\nE2,Lê Đức\n'],
    ['with a repeated header', 'code,name\n007,Zoë Müller\ncode,name\nE2,Lê Đức\n'],
  ])('%s gives the same employees', (_name, text) => {
    expect(planText(text).rows).toMatchObject([
      { code: '007', name: 'Zoë Müller', problem: undefined },
      { code: 'E2', name: 'Lê Đức', problem: undefined },
    ]);
  });

  test.each([
    ['CSV UTF-8', Buffer.from('code,name\n1,Zoë', 'latin1')],
    ['No header row', Buffer.from('1,Ada\n2,Grace')],
    ['no employees', Buffer.from('code,name\n')],
    ['Row 3 has an unmatched quotation mark', Buffer.from('code,name\n1,Ada\n2,"Grace\n3,Kim')],
    ['at most 10000 rows', Buffer.from('code,name\n' + '1,Ada\n'.repeat(10_001))],
  ])('is refused with "%s"', (message, bytes) => {
    expect(() => parseStaffList(bytes)).toThrow(message);
  });

  test('gives each faulty row its reason and its spreadsheet row number', () => {
    expect(planText('code,name\n\n1,\n,Ada\n2,Lee, Kim\n3,Ann\n3,Bob\n4,Fine').rows).toMatchObject([
      { rowNumber: 3, problem: 'The name is empty.' },
      { rowNumber: 4, problem: 'The code is empty.' },
      { problem: expect.stringContaining('more cells than the header') },
      { problem: 'Row 7 has the same code with another name.' },
      { problem: 'Row 6 has the same code with another name.' },
      { problem: undefined },
    ]);
  });
});

describe('photos', () => {
  const listPhotoNames = ({ rows }: ReturnType<typeof planText>) =>
    rows.map(row => row.photos.map(photo => photo.name));

  test('are matched by code in any case, with a number, or with leading zeros', () => {
    const plan = planText('code,name\ne1,Ada\n42,Bob\nE1_2,Cy', [
      'E1.JPG',
      'e1 (2).png',
      'E1_2.jpg',
      '0042.jpeg',
      'E10.jpg',
      'notes.txt',
    ]);
    expect(listPhotoNames(plan)).toEqual([['E1.JPG', 'e1 (2).png'], ['0042.jpeg'], ['E1_2.jpg']]);
    expect(plan.unusedPhotoNames).toEqual(['E10.jpg']);
  });

  test('never go to another person whose code differs in leading zeros', () => {
    expect(listPhotoNames(planText('code,name\n7,Ada\n007,James', ['007.jpg', '07.jpg']))).toEqual([
      [],
      ['007.jpg'],
    ]);
    expect(
      listPhotoNames(planText('code,name\n7,Ada', ['007.jpg'], [{ code: '007', name: 'James' }])),
    ).toEqual([[]]);
  });

  test('follow a known employee whose leading zeros a spreadsheet has dropped', () => {
    const plan = planText('code,name\n7,James', ['007.jpg'], [{ code: '007', name: 'James' }]);
    expect(plan.rows).toMatchObject([{ code: '007', photos: [{ name: '007.jpg' }] }]);
  });
});
