// The phone's inputs and the server's checks both read these, so the phone
// never queues what the server would refuse.
export const LIMITS = {
  nameLength: 80,
  labelLength: 200,
  addressLength: 300,
  noteLength: 5000,
  skipReasonMinLength: 3,
  skipReasonLength: 200,
  stepsPerTemplate: 300,
  partsPerSite: 200,
  photosPerStep: 10,
  photoLongEdge: 1600,
  photoBytes: 5_000_000,
  itemsPerPush: 1000,
  requestBytes: 4_000_000,
};
