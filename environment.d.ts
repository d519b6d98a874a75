// Expo's own declaration file is generated on first start, after a fresh clone is type-checked.
/// <reference types="expo/types" />
