// The mocks that the native libraries ship, since Jest has no native side.
import "expo-router/testing-library";
import "react-native-unistyles/mocks";
import "@/styles/unistyles";
import "@/i18n/i18n";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// FlashList's own jestSetup.js also replaces the component, with one that this release lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 300, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 300, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 300, height: 100 }),
}));

// The test renderer has no native view handles, which the bottom sheet reports on each opening.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") printWarning(message, ...details);
};
