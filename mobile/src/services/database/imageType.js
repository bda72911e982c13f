const FIRST_BYTES = {
  "image/jpeg": [0xff, 0xd8, 0xff],
  "image/png": [0x89, 0x50, 0x4e, 0x47],
};

export const imageTypeOf = (bytes) =>
  Object.keys(FIRST_BYTES).find((type) =>
    FIRST_BYTES[type].every((byte, at) => bytes[at] === byte),
  );
