const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const AOSP = 'Copyright The Android Open Source Project';

// Native libraries that React Native's podspecs and the Gradle files link.
// Boost is omitted: its licence requires no notice in a compiled app.
const NATIVE_LIBRARIES = [
  ['AndroidX', 'Apache-2.0', AOSP],
  [
    'Apache Commons Lang',
    'Apache-2.0',
    'Copyright The Apache Software Foundation',
  ],
  ['double-conversion', 'BSD-3-Clause', 'Copyright the V8 project authors'],
  ['EventBus', 'Apache-2.0', 'Copyright Markus Junginger, greenrobot'],
  ['fast_float', 'MIT', 'Copyright The fast_float authors'],
  ['fbjni', 'Apache-2.0', META],
  ['fmt', 'MIT', 'Copyright Victor Zverovich and {fmt} contributors'],
  ['Folly', 'Apache-2.0', META],
  ['Fresco', 'MIT', META],
  ['glog', 'BSD-3-Clause', 'Copyright Google Inc.'],
  ['Guava', 'Apache-2.0', 'Copyright The Guava Authors'],
  ['Hermes', 'MIT', META],
  ['Kotlin and kotlinx.coroutines', 'Apache-2.0', 'Copyright JetBrains s.r.o.'],
  ['Material Components for Android', 'Apache-2.0', AOSP],
  ['OkHttp and Okio', 'Apache-2.0', 'Copyright Square, Inc.'],
  ['SocketRocket', 'BSD-3-Clause', 'Copyright Facebook, Inc.'],
  ['SoLoader', 'Apache-2.0', META],
  ['Yoga', 'MIT', META],
].map(([name, license, notice]) => ({ name, license, notice }));

const ASSETS = [
  {
    name: 'Lobe Icons',
    license: 'MIT',
    licensePath: 'src/assets/licenses/LobeIcons-MIT.txt',
  },
  {
    name: 'Material Icons',
    license: 'Apache-2.0',
    notice: 'Copyright Google LLC',
  },
  {
    name: 'Poppins',
    license: 'OFL-1.1',
    licensePath: 'src/assets/licenses/Poppins-OFL.txt',
  },
];

/** What ships without being an npm package. */
export const OTHER_COMPONENTS = [...ASSETS, ...NATIVE_LIBRARIES];
