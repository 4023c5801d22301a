// A tablet has no page to unload: its app is given time to finish its writes.
export default {
    read: () => null,
    remove() {},
    writeOnUnload: () => () => {},
};
