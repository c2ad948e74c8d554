import { defineMessages } from '../define-messages';

export const terms = defineMessages({
  en: {
    title: 'Terms of work',
    linkDescription: 'Reward, deadline and payment date',
    intro: {
      title: 'Fixed when you applied',
      message:
        'This is your written notice under Japan’s Freelance Act. Later edits to the task don’t change it.',
    },
    parties: {
      title: 'Parties',
      provider: 'Client',
      worker: 'Worker',
      appliedAt: 'Commissioned',
    },
    work: {
      title: 'The work',
      category: 'Type',
      address: 'Location',
      deadline: 'Deadline',
      minutes: 'Estimated time',
      photos: 'Required photos',
      equipment: 'What to bring',
    },
    payment: {
      title: 'Review and payment',
      reward: 'Reward',
      reviewPeriod: 'Review',
      reviewPeriodValue: 'Within {{days}} days of your report',
      dueDate: 'Payment date',
      method: 'Method',
      bank_transfer: 'Bank transfer, no fee',
      note: 'An approved report is paid in the next Friday’s transfer, which may be before this date. You need a registered bank account. After a correction, the review period starts again from your new report, and payment follows on the Friday after approval.',
    },
    steps: 'Steps',
    overdue: {
      unreviewed: {
        title_one: '{{count}} report unreviewed for over {{days}} days',
        title_other: '{{count}} reports unreviewed for over {{days}} days',
        message: 'The review period in the terms has passed.',
        action: 'Review the oldest',
      },
      unpaidTitle: '{{amount}} unpaid for over {{days}} days',
      withAccount: {
        message: 'It’s ready to transfer. The legal limit is {{days}} days from the report.',
        action: 'Go to payouts',
      },
      withoutAccount: {
        message: 'No usable bank account. The legal limit is {{days}} days from the report.',
        action: 'See who to contact',
      },
    },
  },
  ja: {
    title: '取引条件',
    linkDescription: '報酬・報告期限・支払期日の確認',
    intro: {
      title: '応募した時点で確定した条件です',
      message:
        'フリーランス法に基づく取引条件の明示です。あとからタスクが編集されても変わりません。',
    },
    parties: {
      title: '当事者',
      provider: '委託者',
      worker: '受託者',
      appliedAt: '委託日時',
    },
    work: {
      title: '業務の内容',
      category: 'カテゴリー',
      address: '場所',
      deadline: '報告期限',
      minutes: '目安時間',
      photos: '必要な写真',
      equipment: '持ち物',
    },
    payment: {
      title: '確認とお支払い',
      reward: '報酬',
      reviewPeriod: '確認期間',
      reviewPeriodValue: '完了報告から{{days}}日以内',
      dueDate: '支払期日',
      method: '支払方法',
      bank_transfer: '銀行振込（手数料なし）',
      note: '承認後、次の金曜日に振り込むため、支払期日より早くなることがあります。受け取りには口座の登録が必要です。差し戻しがあった場合は、再提出から確認期間を数え直し、承認後の金曜日に振り込みます。',
    },
    steps: '作業手順',
    overdue: {
      unreviewed: {
        title_one: '{{days}}日超の未審査が{{count}}件',
        title_other: '{{days}}日超の未審査が{{count}}件',
        message: '報告の確認期間を過ぎました。',
        action: '古い順に確認する',
      },
      unpaidTitle: '{{days}}日超の未振込が{{amount}}',
      withAccount: {
        message: '今すぐ振り込めます。\n法定期限は報告から{{days}}日です。',
        action: '振込へ進む',
      },
      withoutAccount: {
        message: '振り込める口座がありません。\n法定期限は報告から{{days}}日です。',
        action: '連絡するワーカーを見る',
      },
    },
  },
});
