import { openBrowserAsync } from "expo-web-browser";
import { serverUrl } from "./serverUrl";

export const openServerPage = (path) => openBrowserAsync(serverUrl + path);
