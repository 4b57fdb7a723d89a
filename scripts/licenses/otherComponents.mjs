const META_NOTICE = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const AOSP_NOTICE = 'Copyright The Android Open Source Project';

// Native libraries that React Native's podspecs and the Gradle files link.
// Each notice is from the project's licence file or source headers, without a
// year where that depends on the linked version.
// Boost is omitted: its licence requires no notice in a compiled app.
const NATIVE_LIBRARIES = [
  ['AndroidX', 'Apache-2.0', AOSP_NOTICE],
  [
    'Apache Commons Lang',
    'Apache-2.0',
    'Copyright The Apache Software Foundation\nThis product includes software developed by The Apache Software Foundation (http://www.apache.org/).',
  ],
  [
    'double-conversion',
    'BSD-3-Clause',
    'Copyright 2012 the V8 project authors. All rights reserved.',
  ],
  [
    'EventBus',
    'Apache-2.0',
    'Copyright (C) Markus Junginger, greenrobot (http://greenrobot.org)',
  ],
  ['fast_float', 'MIT', 'Copyright (c) 2021 The fast_float authors'],
  ['fbjni', 'Apache-2.0', 'Copyright (c) Facebook, Inc. and its affiliates.'],
  [
    'fmt',
    'MIT',
    'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  ],
  ['Folly', 'Apache-2.0', META_NOTICE],
  ['Fresco', 'MIT', META_NOTICE],
  ['glog', 'BSD-3-Clause', 'Copyright (c) Google Inc. All rights reserved.'],
  ['Guava', 'Apache-2.0', 'Copyright The Guava Authors'],
  ['Hermes', 'MIT', META_NOTICE],
  [
    'Kotlin and kotlinx.coroutines',
    'Apache-2.0',
    'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors.',
  ],
  ['Material Components for Android', 'Apache-2.0', AOSP_NOTICE],
  ['OkHttp and Okio', 'Apache-2.0', 'Copyright Square, Inc.'],
  [
    'SocketRocket',
    'BSD-3-Clause',
    'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
  ],
  ['SoLoader', 'Apache-2.0', META_NOTICE],
  ['Yoga', 'MIT', META_NOTICE],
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
    notice: 'Copyright 2018 Google, Inc. All Rights Reserved.',
  },
  {
    name: 'Poppins',
    license: 'OFL-1.1',
    licensePath: 'src/assets/licenses/Poppins-OFL.txt',
  },
];

/** What ships without being an npm package. */
export const OTHER_COMPONENTS = [...ASSETS, ...NATIVE_LIBRARIES];
