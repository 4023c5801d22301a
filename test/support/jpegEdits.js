export const hex = (text) => Buffer.from(text.replace(/\s/g, ''), 'hex');

export const afterStart = (jpeg, ...bytes) =>
    Buffer.concat([jpeg.subarray(0, 2), ...bytes, jpeg.subarray(2)]);

// Labels the numbers as they are, where sharp would convert them.
export function withProfile(jpeg, profile) {
    const start = Buffer.from('\xff\xe2..ICC_PROFILE\0\x01\x01', 'latin1');
    start.writeUInt16BE(start.length - 2 + profile.length, 2);
    return afterStart(jpeg, start, profile);
}
