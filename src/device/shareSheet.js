import { shareAsync } from 'expo-sharing';
import scratchFiles from './scratchFiles';

let lastShared = null;

// The receiving app may read the file after the sheet has closed, so it stays until the next one.
// Sending and cancelling look alike from here.
export default async function sharePicture(name, jpeg, anchor) {
    if (lastShared) scratchFiles.remove(lastShared);
    lastShared = await scratchFiles.write(name, jpeg);
    await shareAsync(lastShared, { mimeType: 'image/jpeg', UTI: 'public.jpeg', anchor });
    return 'sheetClosed';
}
