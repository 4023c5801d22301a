import { Mutex } from 'async-mutex';
import once from 'lodash/once';
import lockAcrossTabs from '../device/tabLock';
import { openElsewhere } from './problems';

// Only one photo is held at full size, so this app works on one draft at a time.
const turn = new Mutex();
let waiting = 0;
let tellHolder = null;

export const isAnyDraftLocked = () => turn.isLocked();

// Takes sole charge of a draft, and resolves to the function that gives it up.
// `onWanted` is called once, as soon as anything else in this app is waiting for its turn.
export async function lockDraft(id, onWanted = () => {}) {
    waiting += 1;
    tellHolder?.();
    const passTurn = await turn.acquire();
    waiting -= 1;
    tellHolder = once(onWanted);

    function endTurn() {
        tellHolder = null;
        passTurn();
    }

    try {
        if (waiting > 0) tellHolder();
        const unlock = await lockAcrossTabs(id);
        if (!unlock) throw openElsewhere();
        return () => unlock().finally(endTurn);
    } catch (error) {
        endTurn();
        throw error;
    }
}

export async function withDraftLocked(id, work) {
    const unlock = await lockDraft(id);
    try {
        return await work();
    } finally {
        await unlock();
    }
}
