// A browser has no secure store, so the token lasts only as long as the page.
let heldToken = null;

export default {
    read: async () => heldToken,
    async write(token) {
        heldToken = token;
    },
    async remove() {
        heldToken = null;
    },
};
