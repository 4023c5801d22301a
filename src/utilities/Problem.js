// A failure that is worded for the user: a headline, and what they can do about it.
export default class Problem extends Error {
    constructor(headline, advice, { offersSettings = false } = {}) {
        super(headline);
        this.advice = advice;
        this.offersSettings = offersSettings;
    }
}
