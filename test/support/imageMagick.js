import { execFileSync } from 'node:child_process';
import which from 'which';

// Version 7's command, or version 6's. Gives what it printed.
export default function imageMagick(args, input) {
    return execFileSync(which.sync('magick', { nothrow: true }) ?? 'convert', args, {
        input,
        maxBuffer: Infinity,
    });
}
