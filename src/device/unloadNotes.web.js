// A page that is unloaded drops its unfinished IndexedDB writes. localStorage is written at once.
export default {
    read: (key) => JSON.parse(localStorage.getItem(key)),
    remove: (key) => localStorage.removeItem(key),
    // Stores what `compose` gives as the page goes, unless that is null. Call the result to stop.
    writeOnUnload(key, compose) {
        function write() {
            const note = compose();
            if (note) localStorage.setItem(key, JSON.stringify(note));
        }
        window.addEventListener('pagehide', write);
        return () => window.removeEventListener('pagehide', write);
    },
};
