import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const RECENT_DAYS = ["'today'", "'yesterday'"];

export default function describeTime(time, today) {
    const day =
        RECENT_DAYS[differenceInCalendarDays(today, time)] ??
        (isSameYear(time, today) ? 'MMM d' : 'PP');
    return format(time, `${day}, p`);
}
