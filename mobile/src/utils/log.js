import { consoleTransport, logger } from "react-native-logs";

/** Log event names and ids only: never a name, an address, an answer or a token. */
const log = logger.createLogger({
  severity: __DEV__ ? "debug" : "warn",
  transport: consoleTransport,
  printDate: false,
});

export default log;
