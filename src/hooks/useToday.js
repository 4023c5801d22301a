import { startOfToday } from 'date-fns/startOfToday';
import useStore from './useStore';

// One timer for midnight would be late after a sleep, or a change of time zone.
const LOOK_EVERY_MS = 5000;

const calendar = {
    get: () => startOfToday().getTime(),
    subscribe(listener) {
        const timer = setInterval(listener, LOOK_EVERY_MS);
        return () => clearInterval(timer);
    },
};

// The time at which today began.
export default function useToday() {
    return useStore(calendar);
}
