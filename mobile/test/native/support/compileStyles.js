import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { StyleSheet } from "react-native-css-interop";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";
import "react-native-css-interop/dist/runtime/components";
import { rem } from "@/styles/metrics";

/** The style sheet of every class that the app uses, for "web", "ios" or "android". */
export function cssFor(platform) {
  const mobile = join(expect.getState().testPath, "../../..");
  const tailwind = join(mobile, "../node_modules/tailwindcss/lib/cli.js");
  return execFileSync(
    process.execPath,
    [tailwind, "--input", "src/styles/global.css"],
    {
      cwd: mobile,
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: "pipe",
      encoding: "utf8",
    },
  );
}

/** Does what Metro does for a phone, so that classes become styles in this test file. */
export default function compileStyles(platform) {
  StyleSheet.registerCompiled(
    cssToReactNativeRuntime(cssFor(platform), { inlineRem: rem }),
  );
}
