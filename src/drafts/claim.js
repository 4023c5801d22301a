import { Mutex } from 'async-mutex';
import lockAcrossTabs from '../device/tabLock';
import { openElsewhere } from './problems';

// The darkroom holds one photo, so a draft waits until the last one has finished closing.
const turn = new Mutex();

// Takes sole charge of a draft, and resolves to the function that gives it up.
export async function claimDraft(id) {
    const endTurn = await turn.acquire();
    try {
        const unlock = await lockAcrossTabs(id);
        if (!unlock) throw openElsewhere();
        return () => unlock().finally(endTurn);
    } catch (error) {
        endTurn();
        throw error;
    }
}

export async function withClaim(id, work) {
    const release = await claimDraft(id);
    try {
        return await work();
    } finally {
        await release();
    }
}
