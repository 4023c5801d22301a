import { format } from 'date-fns/format';

// A title is the user's text, so whatever has a meaning in a path or a URL is left out.
export default function pictureName(title, date) {
    const words = title.split(/[^\w\u00a1-\uffff]+/).filter(Boolean);
    return `${[...words, 'Lonehue', format(date, 'yyyyMMdd-HHmmss')].join('-')}.jpg`;
}
