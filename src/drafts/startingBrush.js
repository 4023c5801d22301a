import { readSettings } from '../device/settings';
import { DEFAULT_BRUSH } from '../painting/brush';

// The brush of a new draft, and of the tutorial.
export async function startingBrush() {
    return { ...DEFAULT_BRUSH, allShades: (await readSettings()).allShades };
}
