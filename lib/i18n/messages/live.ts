import { defineMessages } from '../define-messages';

export const live = defineMessages({
  en: {
    change: {
      identity_approved: 'Your ID is verified. You can now apply for tasks.',
      identity_rejected: 'We couldn’t verify your ID. Tap to see why.',
      report_approved: 'Your report was approved.',
      report_rejected: 'Your report wasn’t approved. Tap to see why.',
      correction_requested: 'Your report needs a correction. Tap to see what to fix.',
      payout_paid: 'Your earnings have been sent.',
      payout_failed: 'Your payout didn’t go through. We’ll try again with the next one.',
    },
    detailedChange: {
      report_approved: '“{{title}}” was approved. You earned {{amount}}.',
      report_rejected: '“{{title}}” wasn’t approved. Tap to see why.',
      correction_requested: '“{{title}}” needs a correction. Tap to see what to fix.',
      payout_paid: '{{amount}} is on its way to your bank.',
    },
    deadlineNear: '{{duration}} left to report “{{title}}”.',
  },
  ja: {
    change: {
      identity_approved: '本人確認が完了しました。タスクに応募できます。',
      identity_rejected: '本人確認ができませんでした。タップして理由をご確認ください。',
      report_approved: '完了報告が承認されました。',
      report_rejected: '完了報告が非承認になりました。タップして理由をご確認ください。',
      correction_requested: '完了報告が差し戻されました。タップして内容をご確認ください。',
      payout_paid: '報酬の振込手続きが完了しました。',
      payout_failed: '振込ができませんでした。次回の振込で再度お手続きします。',
    },
    detailedChange: {
      report_approved: '「{{title}}」が承認され、報酬{{amount}}が確定しました。',
      report_rejected: '「{{title}}」が非承認になりました。タップして理由をご確認ください。',
      correction_requested: '「{{title}}」が差し戻されました。タップして内容をご確認ください。',
      payout_paid: '報酬{{amount}}の振込手続きが完了しました。',
    },
    deadlineNear: '「{{title}}」の報告期限まで、あと{{duration}}です。',
  },
});
