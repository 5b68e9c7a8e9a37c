import type { Allowance } from './allow-list';

/** A native module, with the artifacts that it alone may bring. */
function library(name: string, reason: string, artifacts: string[] = []): Allowance[] {
  return [
    { names: [name], sources: ['app'], reason },
    { names: artifacts, sources: [name], reason },
  ];
}

const foundations: Allowance[] = [
  {
    names: ['androidx.*', 'com.google.android.material:material', 'org.jetbrains.kotlin*'],
    reason: "Android's and Kotlin's own open-source libraries",
  },
  {
    names: ['com.facebook.react:*', 'com.facebook.fresco:*', 'com.facebook.yoga:*'],
    reason: 'Parts of React Native on Android',
  },
  {
    names: ['React', 'React-*', 'ReactCommon', 'RCT-Folly', 'RCTRequired', 'RCTTypeSafety'],
    reason: 'Parts of React Native on iOS',
  },
  { names: ['NitroImage', 'RNWorklets', 'VisionCamera'], reason: 'The pods of modules below' },
];

export const allowedDependencies: Allowance[] = [
  foundations,
  library('@dr.pogodin/react-native-fs', 'Queued photos and downloaded payslips'),
  library('@react-native-community/datetimepicker', 'Picking dates and times'),
  library(
    '@react-native-community/geolocation',
    "The position of a punch. We choose Android's own provider, so Play services stays idle",
    ['com.google.android.gms:play-services-location'],
  ),
  library('@react-native-community/netinfo', 'Noticing that the signal is back'),
  library('@react-native-picker/picker', 'Choosing from a list'),
  library('react-native-background-fetch', "Background sync, on the system's own scheduler", [
    'com.transistorsoft:tsbackgroundfetch',
    'TSBackgroundFetch',
  ]),
  library('react-native-blob-util', 'Needed by the PDF view', ['org.apache.commons:commons-lang3']),
  library('react-native-bootsplash', 'The splash screen'),
  library('react-native-config', 'Build settings'),
  library(
    'react-native-device-info',
    "A kiosk's name. It links these only if our Gradle files name a version, which a test forbids",
    [
      'com.google.android.gms:play-services-appset',
      'com.google.android.gms:play-services-iid',
      'com.google.firebase:firebase-bom',
      'com.google.firebase:firebase-iid',
    ],
  ),
  library('react-native-gesture-handler', 'Dragging sheets'),
  library('react-native-get-random-values', 'Punch ids and the storage key'),
  library('react-native-keychain', 'Holding the storage key'),
  library('react-native-localize', "The phone's language"),
  library('react-native-maps', 'The map, which reaches Google once an admin has switched it on', [
    'com.google.android.gms:play-services-base',
    'com.google.android.gms:play-services-location',
    'com.google.android.gms:play-services-maps',
    'com.google.maps.android:android-maps-utils',
    'Google-Maps-iOS-Utils',
    'GoogleMaps',
  ]),
  library('react-native-mmkv', 'The encrypted store', ['io.github.zhongwuzw:mmkv', 'MMKVCore']),
  library('react-native-nitro-image', 'Shrinking photos'),
  library('react-native-nitro-modules', 'Needed by the camera, the recorder and the store'),
  library('react-native-nitro-sound', 'Recording voice samples'),
  library('react-native-notify-kit', 'Local reminders, with no push service', [
    'com.google.guava:guava',
    'org.greenrobot:eventbus',
    'NotifeeCore',
    'RNNotifeeCore',
  ]),
  library('react-native-pdf', 'Showing a payslip from a local file', [
    'com.github.zacharee:AndroidPdfViewer',
    'com.google.code.gson:gson',
    'io.legere:pdfiumandroid',
  ]),
  library('react-native-permissions', 'Asking for permissions'),
  library('react-native-reanimated', 'Moving sheets'),
  library('react-native-safe-area-context', 'Keeping clear of the system bars'),
  library('react-native-screens', 'Navigation'),
  library('react-native-share', "The system's share sheet"),
  library('react-native-svg', 'Icons, badges and drawings'),
  library('react-native-vision-camera', 'Face photos and scanning, without ML Kit'),
  library('react-native-vision-camera-worklets', 'Frames for the QR decoder'),
  library('react-native-worklets', 'Needed by animations and camera frames'),
].flat();
