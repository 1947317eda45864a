import type { Instant } from '../../domain/time/units';
import type { ImportEntry } from '../local/importsState';
import type { Transaction } from '../transaction';

const MAX_ENTRY_COUNT = 10;

function listOtherEntries(
  transaction: Transaction,
  importedAt: Instant,
): ImportEntry[] {
  const { history } = transaction.getLocal('imports');
  return history.filter(entry => entry.importedAt !== importedAt);
}

export function putImportEntry(
  transaction: Transaction,
  entry: ImportEntry,
): ImportEntry {
  const history = [...listOtherEntries(transaction, entry.importedAt), entry];
  transaction.patchLocal('imports', {
    history: history.slice(-MAX_ENTRY_COUNT),
  });
  return entry;
}

export function removeImportEntry(
  transaction: Transaction,
  importedAt: Instant,
): void {
  transaction.patchLocal('imports', {
    history: listOtherEntries(transaction, importedAt),
  });
}
