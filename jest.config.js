const { transformIgnorePatterns } = require("jest-expo/jest-preset");

process.env.TZ = "Europe/Warsaw";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/client/$1" };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/phone/*.test.{ts,tsx}"],
  moduleNameMapper,
  // `color` is published only as an ES module.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", "(?!(color|"),
  ),
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    { displayName: "unit", testMatch: ["<rootDir>/test/unit/*.test.ts"], moduleNameMapper },
    phone("android"),
    phone("ios"),
  ],
};
