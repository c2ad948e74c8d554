import { defineMessages } from '../define-messages';

export const payouts = defineMessages({
  en: {
    title: 'Payouts',
    due: 'Ready to pay now',
    workers: 'Workers',
    nextBatch: 'Next weekly run',
    balance: 'Platform balance',
    balanceUnknown: 'Unknown',
    waitingAmount: 'No bank account yet',
    waitingFor: 'Waiting for {{duration}}',
    deletedWorker: 'Deleted account',
    tabs: { batches: 'History', waiting: 'Waiting' },
    empty: {
      batches: {
        title: 'No runs yet',
        message: 'Payouts run by themselves every Friday at 10:00.',
      },
      waiting: {
        title: 'No one is waiting',
        message: 'Everyone with unpaid rewards has a bank account.',
      },
    },
    unreachable: {
      title: 'Can’t reach the payment service',
      message: 'The balance is unknown, and a run may not go through.',
    },
    shortfall: {
      title: 'The balance is {{amount}} short',
      message: 'Add funds first. A refused transfer can’t be retried for 24 hours.',
    },
    retryBlocked: {
      title: '{{amount}} can’t be retried yet',
      message: 'It was refused, and will be refused again until {{time}}.',
    },
    run: {
      action: 'Run payouts now',
      title: 'Pay {{amount}} now?',
      message_one:
        'This transfers money to {{count}} worker and can’t be undone. Anything approved in the meantime is included.',
      message_other:
        'This transfers money to {{count}} workers and can’t be undone. Anything approved in the meantime is included.',
      confirm: 'Send transfers',
      disabled: {
        offline: 'Connect to the internet to run payouts.',
        running: 'A run is in progress.',
        nothingDue: 'There is nothing to pay right now.',
      },
    },
    batch: {
      title: 'Payout run',
      running: 'Running',
      finished: 'Finished',
      failedCount_one: '{{count}} failed',
      failedCount_other: '{{count}} failed',
      manual: 'Manual',
      scheduled: 'Weekly',
      summary_one: '{{trigger}} · {{count}} worker paid',
      summary_other: '{{trigger}} · {{count}} workers paid',
      preparing: 'Listing the workers to pay…',
      progress: '{{processed}} of {{total}} processed',
      paidAmount: 'Transferred',
      status: 'Status',
      startedAt: 'Started',
      paid: 'Workers paid',
      skipped: 'Bank account not ready',
      failed: 'Failed',
      failures: 'Failed transfers',
      noFailures: 'No transfers failed',
      noFailuresYet: 'No failures so far',
      canLeave: 'The run continues if you leave this screen.',
    },
    failure: {
      retryableAt: 'Can be retried from {{time}}',
      code: 'Code: {{code}}',
      balance: {
        title: 'The platform balance was too low',
        remedy: 'Add funds. The next run tries again.',
      },
      refused: {
        title: 'The payment service refused the transfer',
        remedy: 'Look up the code with the payment service. The next run tries again.',
      },
      unavailable: {
        title: 'The payment service didn’t confirm the transfer',
        remedy: 'Don’t pay by hand. The next run checks whether the money was sent.',
      },
      internal: {
        title: 'Our server had an error',
        remedy: 'Pass the code to the developers. The next run checks whether the money was sent.',
      },
    },
  },
  ja: {
    title: '振込',
    due: 'いま振り込める金額',
    workers: '対象ワーカー数',
    nextBatch: '次回の定期振込',
    balance: '振込用の残高',
    balanceUnknown: '不明',
    waitingAmount: '口座登録待ち',
    waitingFor: '待機期間 {{duration}}',
    deletedWorker: '退会済みのワーカー',
    tabs: { batches: '実行履歴', waiting: '口座登録待ち' },
    empty: {
      batches: {
        title: '実行履歴はまだありません',
        message: '振込は毎週金曜日の10:00に自動で実行されます。',
      },
      waiting: {
        title: '口座登録待ちのワーカーはいません',
        message: '未振込の報酬がある方は、全員登録済みです。',
      },
    },
    unreachable: {
      title: '振込サービスに接続できません',
      message: '残高を確認できません。実行しても振り込めない可能性があります。',
    },
    shortfall: {
      title: '残高が{{amount}}不足しています',
      message: '先に入金してください。拒否された振込は24時間再試行できません。',
    },
    retryBlocked: {
      title: '{{amount}}はまだ再試行できません',
      message: '拒否された振込のため、{{time}}までは実行しても失敗します。',
    },
    run: {
      action: '今すぐ振込を実行',
      title: '{{amount}}を振り込みますか？',
      message_one:
        '{{count}}人のワーカーに送金します。取り消しはできません。実行までに承認された報酬も含まれます。',
      message_other:
        '{{count}}人のワーカーに送金します。取り消しはできません。実行までに承認された報酬も含まれます。',
      confirm: '振り込む',
      disabled: {
        offline: '実行するにはインターネットに接続してください。',
        running: '振込を実行中です。',
        nothingDue: 'いま振り込める報酬はありません。',
      },
    },
    batch: {
      title: '振込の実行結果',
      running: '実行中',
      finished: '完了',
      failedCount_one: '{{count}}件失敗',
      failedCount_other: '{{count}}件失敗',
      manual: '手動',
      scheduled: '定期',
      summary_one: '{{trigger}}・{{count}}人に振込',
      summary_other: '{{trigger}}・{{count}}人に振込',
      preparing: '振込対象を確認しています…',
      progress: '{{total}}人中{{processed}}人を処理済み',
      paidAmount: '振込済みの金額',
      status: '状況',
      startedAt: '開始',
      paid: '振込済み（人）',
      skipped: '口座の準備待ち（人）',
      failed: '失敗（人）',
      failures: '失敗した振込',
      noFailures: '失敗した振込はありません',
      noFailuresYet: 'ここまで失敗はありません',
      canLeave: 'この画面を閉じても処理は続きます。',
    },
    failure: {
      retryableAt: '{{time}}から再試行できます',
      code: 'コード: {{code}}',
      balance: {
        title: '残高が不足していました',
        remedy: '入金後、次回の実行で再試行します。',
      },
      refused: {
        title: '振込サービスに拒否されました',
        remedy: '振込サービスでコードの内容を確認してください。次回の実行で再試行します。',
      },
      unavailable: {
        title: '振込の結果を確認できませんでした',
        remedy: '手作業で振り込まないでください。次回の実行で送金済みかを確認します。',
      },
      internal: {
        title: 'サーバーでエラーが発生しました',
        remedy: '開発担当にコードをお伝えください。次回の実行で送金済みかを確認します。',
      },
    },
  },
});
