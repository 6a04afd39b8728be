import { stringify } from 'csv-stringify/sync';

type Batches = AsyncIterable<Record<string, unknown>[]>;

/** By the id field, the CSV column that gives the name behind the id. */
const NAME_COLUMNS: Record<string, string> = {
  typeId: 'type',
  effectNameId: 'name',
  medicationId: 'medication',
};

export async function* encodeJson(batches: Batches): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const rows of batches) {
    yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

/** The byte order mark makes Excel read UTF-8, and text that looks like a formula stays text. */
export async function* encodeCsv(
  batches: Batches,
  fields: string[],
  namesById: Map<unknown, unknown>,
): AsyncGenerator<string> {
  const idFields = fields.filter((field) => field in NAME_COLUMNS);
  yield stringify([[...idFields.map((field) => NAME_COLUMNS[field]), ...fields]], {
    bom: true,
  });
  for await (const rows of batches) {
    yield stringify(
      rows.map((row) => [
        ...idFields.map((field) => namesById.get(row[field])),
        ...fields.map((field) => row[field]),
      ]),
      {
        escape_formulas: true,
        quoted_string: true,
        cast: {
          boolean: String,
          number: (value) => ({ value: String(value), escape_formulas: false }),
        },
      },
    );
  }
}
