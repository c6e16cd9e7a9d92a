const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier");

/** Imports run down this list and never up. */
const LAYERS = [
  ["test"],
  ["dev"],
  ["client/index.ts"],
  ["client/App.tsx"],
  ["client/navigation"],
  ["client/screens"],
  ["client/components"],
  ["client/hooks"],
  ["client/contexts"],
  ["client/store"],
  ["client/services"],
  ["client/lib"],
  ["client/i18n", "client/constants"],
];

const between = (first, last) => {
  const all = LAYERS.flat();
  return all.slice(all.indexOf(first), all.indexOf(last) + 1);
};

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  {
    target: between("client/App.tsx", "client/store"),
    from: "client/services",
    message: "Only an entry point imports services.",
  },
  { target: "client/types", from: between("test", "client/lib") },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "test-results", "android", "ios"]),
  expo,
  prettier,
  {
    rules: {
      "import/namespace": ["error", { allowComputed: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // big.js, Papa Parse and fast-check are documented with their default import.
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["client/lib/**"],
    rules: { "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "node:*"] }] },
  },
  {
    files: ["client/**"],
    ignores: ["client/constants/theme.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgb)/i]",
          message: "Colours live in theme.ts.",
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
