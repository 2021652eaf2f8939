import { parse } from 'node:path';
import { groupBy } from '../collections';
import { type EmployeeDetails, employeeDetailsSchema, haveSameName } from '../employees/employees';
import type { NamedFile } from '../photos/photo-files';
import type { StaffRow } from './parse-staff-list';

/** Includes formats that cannot be read, so that their rows say why. */
const PHOTO_EXTENSION = /\.(jpe?g|jfif|png|webp|hei[cf]|gif|bmp|tiff?)$/i;
/** "E01_2" and "E01 (2)" are further photos of E01. */
const PHOTO_NUMBER_SUFFIX = /(_\d| ?\(\d\))$/;

export interface PlannedRow extends StaffRow {
  photos: NamedFile[];
}

export interface ImportPlan {
  rows: PlannedRow[];
  unusedPhotoNames: string[];
}

/** Spreadsheets drop the leading zeros of a code that consists of digits. */
function stripLeadingZeros(code: string): string {
  return code.toLowerCase().replace(/^0+(?=\d+$)/, '');
}

/** Finds the item with a code, or else the only one whose code differs in leading zeros alone. */
function createCodeLookup<Item extends { code: string }>(
  items: Item[],
): (code: string) => Item | undefined {
  const groups = groupBy(items, item => stripLeadingZeros(item.code));
  return code => {
    const group = groups.get(stripLeadingZeros(code)) ?? [];
    const exactItem = group.find(item => item.code.toLowerCase() === code.toLowerCase());
    return exactItem ?? (group.length === 1 ? group[0] : undefined);
  };
}

function validateRow(row: StaffRow): StaffRow {
  const { data, error } = employeeDetailsSchema.safeParse(row);
  if (data) return { ...row, ...data };
  const [{ path, code, message }] = error.issues;
  const column = String(path[0]);
  const problem = code === 'too_small' ? `The ${column} is empty.` : `${column}: ${message}`;
  return { ...row, problem };
}

/** With two names for one code, nothing says whose face the photo shows, so both are refused. */
function refuseConflictingRows(rows: StaffRow[]): StaffRow[] {
  const groups = groupBy(rows, row => row.code.toLowerCase());
  return rows.map(row => {
    if (row.problem) return row;
    const other = groups.get(row.code.toLowerCase())?.find(other => !haveSameName(row, other));
    if (!other) return row;
    return { ...row, problem: `Row ${other.rowNumber} has the same code with another name.` };
  });
}

/** Validates `staffRows` and gives each the photos that are named by its code. */
export function planImport(
  staffRows: StaffRow[],
  files: NamedFile[],
  employees: EmployeeDetails[],
): ImportPlan {
  const findEmployee = createCodeLookup(employees);
  const restoreLeadingZeros = (row: StaffRow): StaffRow => {
    const employee = findEmployee(row.code);
    return employee && haveSameName(employee, row) ? { ...row, code: employee.code } : row;
  };
  const rows = refuseConflictingRows(staffRows.map(validateRow).map(restoreLeadingZeros));
  const listedCodes = new Set(rows.map(row => row.code));
  // An unlisted employee 007 keeps 007.jpg from being taken for a listed employee 7.
  const findOwner = createCodeLookup([
    ...rows,
    ...employees.filter(employee => !listedCodes.has(employee.code)),
  ]);
  const photos = files.filter(file => PHOTO_EXTENSION.test(file.name));
  const photosByOwner = groupBy(photos, photo => {
    const stem = parse(photo.name).name.normalize().trim();
    return findOwner(stem) ?? findOwner(stem.replace(PHOTO_NUMBER_SUFFIX, ''));
  });
  const plannedRows = rows.map(row => ({ ...row, photos: photosByOwner.get(row) ?? [] }));
  const usedPhotos = new Set(plannedRows.flatMap(row => row.photos));
  return {
    rows: plannedRows,
    unusedPhotoNames: photos.filter(photo => !usedPhotos.has(photo)).map(photo => photo.name),
  };
}
