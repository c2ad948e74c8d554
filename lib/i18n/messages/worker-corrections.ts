import { defineMessages } from '../define-messages';

/** The worker's side of corrections, defect notes and cancel reasons. */
export const workerCorrections = defineMessages({
  en: {
    title: 'Correct your report',
    timeLeft: 'Time left to resubmit',
    dueAt: 'Resubmit by {{time}}',
    review: 'Review report',
    resubmit: 'Resubmit',
    markedStep: 'To redo',
    markedStepHelp: 'Marked by the reviewer. Tick it once it’s redone.',
    request: {
      title: 'The reviewer asks for a correction',
      steps: 'Steps to redo',
      step: 'Step {{step}}: {{text}}',
      photos: 'Photos to retake',
      explanation:
        'Everything else is kept, and your {{reward}} is still pending. If time runs out, your last report is reviewed as it is.',
    },
    photos: {
      kept_one: '{{count}} photo kept from your last report',
      kept_other: '{{count}} photos kept from your last report',
      restore: 'Restore removed photos',
    },
    lapsed: 'The time to resubmit has passed, so your last report is reviewed as it is.',
    defect: {
      add: 'Found a problem',
      addName: 'Found a problem in step {{step}}',
      label: 'Problem in step {{step}}',
      placeholder: 'What is wrong, and where',
      remove: 'Remove note',
      removeName: 'Remove the note of step {{step}}',
      blank: 'Describe the problem you found, or remove its note.',
      tooLong: 'Keep each note to {{max}} characters.',
      summary: 'Found a problem: {{note}}',
    },
    cancelReason: 'Reason (optional)',
  },
  ja: {
    title: '報告の修正',
    timeLeft: '再提出の期限まで',
    dueAt: '{{time}}までに再提出',
    review: '再提出へ',
    resubmit: '再提出する',
    markedStep: '要やり直し',
    markedStepHelp: '指摘された手順です。やり直してからチェックしてください。',
    request: {
      title: '担当者から修正のお願い',
      steps: 'やり直す手順',
      step: '手順{{step}}：{{text}}',
      photos: '撮り直す写真',
      explanation:
        'ほかの内容は引き継がれ、報酬{{reward}}も確認待ちのままです。期限を過ぎた場合は、前回の報告で確認します。',
    },
    photos: {
      kept_one: '前回の報告から引き継ぐ写真（{{count}}枚）',
      kept_other: '前回の報告から引き継ぐ写真（{{count}}枚）',
      restore: '外した写真を元に戻す',
    },
    lapsed: '再提出の期限を過ぎたため、前回の報告で確認します。',
    defect: {
      add: '異常を見つけた',
      addName: '手順{{step}}で異常を見つけた',
      label: '手順{{step}}の異常',
      placeholder: '場所と状態をご記入ください',
      remove: 'メモを削除',
      removeName: '手順{{step}}のメモを削除',
      blank: '異常の内容を入力するか、メモを削除してください。',
      tooLong: '異常のメモは{{max}}文字以内で入力してください。',
      summary: '異常あり：{{note}}',
    },
    cancelReason: '理由（任意）',
  },
});
