import { isUtf8 } from 'node:buffer';
import { t } from '@liftbar/i18n';
import {
  IMPORT_COLUMNS,
  IMPORT_MAX_ROWS,
  Refusal,
  type ImportRow,
} from '@liftbar/types';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t'];
// Room for title rows. Parsing stops here, so a long file is refused quickly.
const ROWS_READ = 2 * IMPORT_MAX_ROWS;

// Empty rows count for nothing, but a million of them would hold up the server.
const LINES_READ = 100_000;

interface SheetRow {
  line: number;
  cells: string[];
  badQuotes: boolean;
}

const refuse = (message: string) => new Refusal('invalid', message);

const tooManyRows = () =>
  new Refusal(
    'too_large',
    t('importProblem.tooManyRows', { limit: IMPORT_MAX_ROWS })
  );

function toText(file: Buffer) {
  // UTF-16 without a byte order mark is valid UTF-8, but full of NULs.
  if (!isUtf8(file) || file.includes(0))
    throw refuse(t('importProblem.notUtf8'));
  return (
    new TextDecoder()
      .decode(file)
      .replace(/\r\r\n|\r\n?/g, '\n')
      // A spreadsheet does not show the sep= line, so it has no row number.
      .replace(/^"?sep=.*\n/i, '')
      .trimEnd()
  );
}

function filledRows(text: string, delimiter: string) {
  const rows: SheetRow[] = [];
  let line = 0;
  // People type a space before an opening quote; the parser allows none.
  const spaceBeforeQuote = new RegExp(`(^|${delimiter}) +"`, 'gm');
  Papa.parse<string[]>(text.replace(spaceBeforeQuote, '$1"'), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      line += 1;
      if (line > LINES_READ) throw tooManyRows();
      const cells = data.map((cell) => cell.trim());
      cells.length = cells.findLastIndex(Boolean) + 1;
      if (cells.length > 0)
        rows.push({ line, cells, badQuotes: errors.length > 0 });
      if (rows.length > ROWS_READ) parser.abort();
    },
  });
  return rows;
}

const columnKey = (title: string) => title.toLowerCase().replace(/[\s_-]/g, '');

/** The header is the row that names the most columns, under any delimiter. */
function findHeader(text: string) {
  let best;
  for (const delimiter of DELIMITERS) {
    const rows = filledRows(text, delimiter);
    for (const [index, { cells }] of rows.entries()) {
      const titles = cells.map(columnKey);
      const missing = IMPORT_COLUMNS.filter(
        (column) => !titles.includes(columnKey(column))
      );
      if (missing.length < (best?.missing ?? IMPORT_COLUMNS).length) {
        best = {
          titles,
          missing,
          body: rows.slice(index + 1),
          cutShort: rows.length > ROWS_READ,
        };
      }
      if (missing.length === 0) return best;
    }
  }
  return best;
}

/** The data rows of a member list, however it was saved or typed. */
export function readList(file: Buffer): ImportRow[] {
  const header = findHeader(toText(file));
  if (!header)
    throw refuse(
      t('importProblem.noHeader', { columns: IMPORT_COLUMNS.join(', ') })
    );
  const { titles, missing, body, cutShort } = header;
  if (missing.length > 0)
    throw refuse(
      t('importProblem.missingColumns', { columns: missing.join(', ') })
    );
  if (cutShort || body.length > IMPORT_MAX_ROWS) throw tooManyRows();
  const broken = body.find((row) => row.badQuotes);
  if (broken) throw refuse(t('importProblem.openQuote', { line: broken.line }));

  const positions = IMPORT_COLUMNS.map((column) => {
    const key = columnKey(column);
    if (titles.indexOf(key) !== titles.lastIndexOf(key))
      throw refuse(t('importProblem.repeatedColumn', { column }));
    return titles.indexOf(key);
  });
  return body.map(({ line, cells }) => {
    const [email = '', role = '', validUntil = '', gates = ''] = positions.map(
      (position) => cells[position]
    );
    const error =
      cells.length > titles.length ? t('importProblem.extraCells') : null;
    return { line, email, role, validUntil, gates, error };
  });
}
