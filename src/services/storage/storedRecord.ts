import { mixed, number, object } from 'yup';

const STORAGE_FORMAT_VERSION = 1;

const storedRecordSchema = object({
  version: number().required().oneOf([STORAGE_FORMAT_VERSION]),
  savedAtMs: number().required(),
  value: mixed().defined().nullable(),
});

export function serializeRecord(value: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, savedAtMs: Date.now(), value });
}

/** Returns the value of a serialized record, or throws when `text` is not a record of a known version. */
export function parseRecordValue(text: string): unknown {
  return storedRecordSchema.validateSync(JSON.parse(text)).value;
}

/** Reads `savedAtMs` without parsing the value. Returns 0 for a corrupt record. */
export function readRecordTimeMs(text: string): number {
  return Number(/"savedAtMs":(\d+)/.exec(text)?.[1] ?? 0);
}
