// The index follows the records and folders, never the reverse, so losing it loses no draft.
import isEqual from 'lodash/isEqual';
import keyValue from '../device/keyValue';
import { FORMAT_VERSION, INDEX_KEY } from './format';
import { readDraft } from './record';

const readIndex = () => keyValue.read(INDEX_KEY).catch(() => null);

export async function refreshIndex(ids) {
    const stored = await readIndex();
    if (stored?.version > FORMAT_VERSION || isEqual(stored?.ids, ids)) return;
    await keyValue.write(INDEX_KEY, { version: FORMAT_VERSION, ids }).catch(() => {});
}

// Resolves to the function that gives a record's fields for an edit made now. `editOrder` is the
// time too, but never falls behind the last edited draft's, even if the clock is set back.
export async function startEditClock() {
    const lastId = (await readIndex())?.ids?.[0];
    const last = lastId && (await readDraft(lastId).catch(() => null));
    let editOrder = last?.record?.editOrder ?? 0;
    return () => {
        editOrder = Math.max(Date.now(), editOrder + 1);
        return { updatedAt: new Date(Date.now()).toISOString(), editOrder };
    };
}
