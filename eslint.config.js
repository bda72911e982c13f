import js from "@eslint/js";
import importPlugin from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import { importDirection } from "./scripts/importDirection.js";

export default [
  { ignores: ["mobile/{dist,android,ios,.expo}/", "data/"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx,cjs}"],
    plugins: { "import-x": importPlugin },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import-x/first": "error",
      "import-x/no-duplicates": "error",
    },
  },
  {
    files: [
      "*.js",
      "{server,scripts,bench,e2e}/**",
      "mobile/{*.cjs,*.config.js,test/**,plugins/**,scripts/**}",
    ],
    languageOptions: { globals: globals.node },
  },
  {
    // Functions handed to Playwright run in the page.
    files: ["{e2e,bench}/**"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["mobile/test/native/**"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["mobile/**/*.{js,jsx}"],
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals["shared-node-browser"],
        __DEV__: "readonly",
        process: "readonly",
        requestAnimationFrame: "readonly",
        cancelAnimationFrame: "readonly",
      },
    },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  {
    files: ["mobile/src/**/*.web.{js,jsx}"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["mobile/src/**/*.{js,jsx}"],
    ignores: ["mobile/src/styles/**"],
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "Literal[value=/(^|\\[)(#[0-9a-fA-F]{3,8}$|#[0-9a-fA-F]{6}|rgba?\\()/]",
          message: "Colours come from styles/, so that sun mode reaches them.",
        },
      ],
    },
  },
  ...importDirection,
];
