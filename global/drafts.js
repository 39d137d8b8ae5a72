import { deleteDraft, writeDraft } from '../storage/drafts';
import { getServices } from './services';

/** Never rejects: a draft that remains only reopens the form at the next start. */
export function discardDraft() {
  return getServices()
    .database.runExclusive(deleteDraft)
    .catch(() => {});
}

/** Keeps the editor's `draft` stored during `task`, which leaves the app and may get it killed. */
export async function runWithDraft(draft, task) {
  await getServices().database.runExclusive((connection) => writeDraft(connection, draft));
  try {
    return await task();
  } finally {
    await discardDraft();
  }
}
