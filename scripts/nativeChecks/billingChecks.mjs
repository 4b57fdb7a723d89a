import assert from 'node:assert/strict';
import {
  ANDROID_SOURCES,
  IOS_SOURCES,
  listMatches,
  readJson,
  readText,
} from './projectFiles.mjs';

const ADAPTER_PATH = 'src/Native/billing.js';
const SWIFT_PATH = `${IOS_SOURCES}/StoreBilling.swift`;
const BRIDGE_PATH = `${IOS_SOURCES}/StoreBillingBridge.m`;
const KOTLIN_DIRECTORY = `${ANDROID_SOURCES}/java/app/meterdeck`;
const KOTLIN_PATH = `${KOTLIN_DIRECTORY}/billing/StoreBillingModule.kt`;

const METHOD_PATTERN_BY_PATH = {
  [SWIFT_PATH]: /@objc func (\w+)/g,
  [BRIDGE_PATH]: /RCT_EXTERN_METHOD\((\w+)/g,
  [KOTLIN_PATH]: /@ReactMethod\s+fun (\w+)/g,
};

export function checkBillingMethods() {
  const calledMethods = listMatches(ADAPTER_PATH, /StoreBilling\.(\w+)\(/g);
  for (const [filePath, pattern] of Object.entries(METHOD_PATTERN_BY_PATH)) {
    const exportedMethods = listMatches(filePath, pattern);
    for (const method of calledMethods) {
      assert.ok(
        exportedMethods.includes(method),
        `${filePath} does not export ${method}`,
      );
    }
  }
}

export function checkBillingEvent() {
  const [eventName] = listMatches(ADAPTER_PATH, /CHANGE_EVENT = '(\w+)'/g);
  for (const filePath of [SWIFT_PATH, KOTLIN_PATH]) {
    assert.ok(
      readText(filePath).includes(`"${eventName}"`),
      `${filePath} does not declare the event ${eventName}`,
    );
  }
}

export function checkBillingRegistration() {
  const applicationPath = `${KOTLIN_DIRECTORY}/MainApplication.kt`;
  assert.ok(
    readText(applicationPath).includes('add(StoreBillingPackage())'),
    `${applicationPath} does not add StoreBillingPackage`,
  );
}

export function checkStoreKitConfiguration() {
  const { subscriptionGroups } = readJson(`${IOS_SOURCES}/Meterdeck.storekit`);
  const [{ productID, introductoryOffer }] =
    subscriptionGroups[0].subscriptions;
  assert.equal(productID, readJson('src/Native/billingProduct.json').productId);
  assert.equal(introductoryOffer.paymentMode, 'free');
  assert.equal(introductoryOffer.subscriptionPeriod, 'P1W');
}
