import Constants from "expo-constants";
import { Platform } from "react-native";

const API_PORT = 8000;

/** Returns the API's URL on the machine that serves the bundle. */
export function getApiUrl(): string {
  if (Platform.OS === "web") {
    // The end-to-end tests store the URL of their own server.
    return localStorage.getItem("api-url") ?? `http://${location.hostname}:${API_PORT}`;
  }
  const [hostname] = (Constants.expoConfig?.hostUri ?? "localhost").split(":");
  return `http://${hostname}:${API_PORT}`;
}
