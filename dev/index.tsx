import { registerRootComponent } from "expo";

import { App } from "@/App";

import { devAdapters } from "./adapters/devAdapters";
import { getApiUrl } from "./apiUrl";
import { TestLogins } from "./TestLogins";

function DevApp() {
  return (
    <App apiUrl={getApiUrl()} adapters={devAdapters}>
      <TestLogins />
    </App>
  );
}

registerRootComponent(DevApp);
