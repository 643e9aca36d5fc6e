import type { Validator } from '@fantail/domain';

/** A value that React Query holds in memory and that is persisted under the storage key `key`. */
export interface StoredQuery<Value> {
  key: string;
  schema: Validator<Value>;
}

/** A stored value that a request refreshes. */
export interface FetchedQuery<Value> extends StoredQuery<Value> {
  /** Must reject when the server is unreachable, so use `getDocsFromServer` rather than `getDocs`. */
  fetchValue(): Promise<Value>;
  /** The time after a refresh during which a newly mounted screen makes no request. */
  staleTimeMs: number;
  /** Returns true when the stored value needs no refresh. */
  isFresh?(value: Value): boolean;
}

/** The React Query entry that holds the value: undefined until storage is read, null when nothing is stored. */
export function getValueQueryKey(key: string): string[] {
  return ['value', key];
}

/** The React Query entry that holds the status of the request that refreshes the value. */
export function getRefreshQueryKey(key: string): string[] {
  return ['refresh', key];
}
