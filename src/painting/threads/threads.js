import startThread from './startThread';

// The only ways onto another thread. Each runs a job of fullSize/jobs.js, given by name, on a
// copy of its arguments, and resolves to a copy of its result.

// Holds the open photo. A touch waits for it, so while painting its jobs are all short.
export const onPhotoThread = startThread('photo');
// Encodes and decodes mask files, which Skia cannot do in short steps.
export const onFileThread = startThread('file');
