/** React Native itself compresses a string body sent with `Content-Encoding: gzip`. */
export const gzip = (text) => text;
