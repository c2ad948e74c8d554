import { defineMessages } from '../define-messages';

export const photos = defineMessages({
  en: {
    add: 'Add photo',
    view: 'View photo {{number}}',
    remove: 'Remove photo {{number}}',
    position: 'Photo {{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    missing: 'Photo {{number}} is no longer on this phone. Remove it and take it again.',
    loadFailed: 'Couldn’t load the photo',
    camera: {
      shutter: 'Take photo',
      gallery: 'Choose from gallery',
      torchOn: 'Turn the light on',
      torchOff: 'Turn the light off',
      addedCount_one: '{{count}} photo added',
      addedCount_other: '{{count}} photos added',
      denied: {
        title: 'Camera access is off',
        message: 'Allow the camera to take a photo here, or choose one that you already have.',
        action: 'Allow camera',
      },
      blocked: {
        title: 'Camera access is off',
        message: 'Turn on Camera for Tsuide in Settings, or choose a photo that you already have.',
        action: 'Open Settings',
      },
      failed: {
        title: 'The camera didn’t start',
        message: 'Another app may be using it. Try again, or choose a photo that you already have.',
        action: 'Retry',
      },
    },
    errors: {
      diskFull: 'Your phone’s storage is full. Free up some space and try again.',
      unreadable: 'Couldn’t add that photo. Try again.',
      missing: 'A photo is no longer on this phone. Take it again.',
      uploadFailed: 'A photo couldn’t be sent. Check your connection and try again.',
    },
  },
  ja: {
    add: '写真を追加',
    view: '写真{{number}}を表示',
    remove: '写真{{number}}を削除',
    position: '写真 {{number}} / {{total}}',
    previous: '前の写真',
    next: '次の写真',
    missing: '写真{{number}}が端末に見つかりません。削除して撮り直してください。',
    loadFailed: '写真を読み込めませんでした',
    camera: {
      shutter: '撮影する',
      gallery: 'アルバムから選ぶ',
      torchOn: 'ライトをつける',
      torchOff: 'ライトを消す',
      addedCount_one: '{{count}}枚追加しました',
      addedCount_other: '{{count}}枚追加しました',
      denied: {
        title: 'カメラが許可されていません',
        message: 'カメラを許可して撮影するか、アルバムから写真を選んでください。',
        action: 'カメラを許可する',
      },
      blocked: {
        title: 'カメラが許可されていません',
        message: '端末の設定でカメラを許可するか、アルバムから写真を選んでください。',
        action: '設定を開く',
      },
      failed: {
        title: 'カメラを起動できません',
        message: 'ほかのアプリが使用中かもしれません。もう一度試すか、アルバムから選んでください。',
        action: '再試行',
      },
    },
    errors: {
      diskFull: '端末の空き容量が足りません。空きを作ってから、もう一度お試しください。',
      unreadable: '写真を追加できませんでした。もう一度お試しください。',
      missing: '写真が端末に見つかりません。撮り直してください。',
      uploadFailed: '写真を送信できませんでした。接続を確認して、もう一度お試しください。',
    },
  },
});
