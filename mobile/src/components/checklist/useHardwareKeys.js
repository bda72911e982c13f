/** A phone has no keys to listen to; the browser's twin does. */
export default function useHardwareKeys() {}
