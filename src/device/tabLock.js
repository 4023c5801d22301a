// A tablet runs one copy of the app, so the lock is always free.
export default async function lockAcrossTabs() {
    return async () => {};
}
