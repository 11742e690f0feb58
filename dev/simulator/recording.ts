import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import {
  latitudeSchema,
  longitudeSchema,
  timeSchema,
} from '../../contracts/fields';
import { describeIssue } from '../../functions/src/shared/parseInput';

const REQUIRED_COLUMNS = ['ts', 'lat', 'lng'];

const numberSchema = z
  .string()
  .regex(/^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i, 'expected a number')
  .transform(text => Number(text.replace(',', '.')));
const optionalNumberSchema = z.preprocess(
  text => text || undefined,
  numberSchema.optional(),
);

const rowSchema = z
  .object({
    ts: z
      .string()
      .overwrite(text => text.replace(' ', 'T'))
      .pipe(timeSchema),
    lat: numberSchema.pipe(latitudeSchema),
    lng: numberSchema.pipe(longitudeSchema),
    speedkmh: optionalNumberSchema,
    headingdeg: optionalNumberSchema,
  })
  .transform(({ speedkmh, headingdeg, ...position }) => ({
    ...position,
    speedKmh: speedkmh,
    headingDeg: headingdeg,
  }));

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

function isHeaderLine(line: string): boolean {
  const columnNames = line.split(/[,;\t|]/).map(normalizeColumnName);
  return REQUIRED_COLUMNS.every(name => columnNames.includes(name));
}

/** Parses a GPS recording in CSV, as a script or a spreadsheet saves it, into fixes in time order. */
export function parseRecording(text: string): z.output<typeof rowSchema>[] {
  const lines = text.split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex(isHeaderLine);
  if (headerIndex < 0) {
    throw new Error(`no line has the columns ${REQUIRED_COLUMNS.join(', ')}`);
  }
  const rows = parse<{ record: unknown; info: { lines: number } }>(
    lines.slice(headerIndex).join('\n'),
    {
      columns: names => names.map(normalizeColumnName),
      delimiter: lines[headerIndex]?.match(/[;\t|]/)?.[0] ?? ',',
      comment: '#',
      bom: true,
      info: true,
      trim: true,
      relax_column_count_less: true,
      skip_records_with_empty_values: true,
    },
  );
  const fixes = rows.map(({ record, info }) => {
    const result = rowSchema.safeParse(record, { reportInput: true });
    if (!result.success) {
      throw new Error(
        `line ${headerIndex + info.lines}: ${describeIssue(result.error)}`,
      );
    }
    return result.data;
  });
  return fixes.sort(
    (first, second) => first.ts.getTime() - second.ts.getTime(),
  );
}
