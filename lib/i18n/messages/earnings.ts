import { defineMessages } from '../define-messages';

export const earnings = defineMessages({
  en: {
    title: 'Earnings',
    unpaid: 'Approved, unpaid',
    pending: 'Pending review',
    nextPayout: 'Next payout',
    tabs: { earnings: 'By task', payouts: 'Payout history' },
    approvedOn: 'Approved {{date}}',
    taskCount_one: '{{count}} task',
    taskCount_other: '{{count}} tasks',
    earningStatus: {
      pending: 'In review',
      payable: 'Unpaid',
      paid: 'Paid',
      failed: 'Transfer failed',
    },
    findTasks: 'Find a task',
    empty: {
      earnings: {
        title: 'No earnings yet',
        message: 'Approved rewards appear here.',
      },
      payouts: {
        title: 'No payouts yet',
        message: 'Approved rewards are sent together every Friday.',
      },
    },
    payout: {
      title: 'Payout',
      amount: 'Payout amount',
      paidAt: 'Sent on',
      createdAt: 'Started on',
      processing: {
        status: 'Processing',
        message: 'We’re confirming this transfer. There’s nothing you need to do.',
      },
      paid: {
        status: 'Paid',
        message: 'It can take a few business days to reach your bank account.',
      },
      failed: {
        status: 'Transfer failed',
        message: 'Your money is safe. We’ll send it again with the next payout.',
      },
    },
    totals: {
      title: 'Monthly and yearly totals',
      noteTitle: 'For your tax return',
      note: '“Earned” goes by the day a report was approved, and “Paid” by the day it was sent, both in Japan time.',
      empty: 'Totals for your tax return appear here after your first approved task.',
      year: '{{year}}',
      month: 'Month',
      earned: 'Earned',
      paid: 'Paid',
      total: 'Total',
      rowLabel: '{{title}}: earned {{earned}}, paid {{paid}}',
    },
    account: {
      title: 'Bank account',
      prompt: 'We keep your rewards until it’s ready.',
      explanation: {
        title: 'Paid every Friday',
        message: 'Approved rewards go to your bank account, from ¥1 and with no fee.',
      },
      privacy: 'Your bank details stay with the payment service. Tsuide never sees them.',
      opensProvider: 'Opens the payment service’s page.',
      needsConnection: 'Connect to the internet to continue.',
      unreachable: {
        title: 'We can’t reach the payment service',
        message: 'This is the last status we saw.',
      },
      none: {
        status: 'Not registered',
        title: 'Add a bank account to get paid',
        message: 'You can keep working in the meantime. Your rewards are kept for you.',
        action: 'Register bank account',
      },
      pending: {
        status: 'In progress',
        title: 'Registration isn’t complete yet',
        message:
          'Continue if you left partway. If you’ve sent everything, the payment service is checking it.',
        action: 'Continue registration',
      },
      enabled: {
        status: 'Registered',
        title: 'You’re ready to get paid',
        message: 'There’s nothing more to do. Approved rewards are sent with the next payout.',
        action: 'Review bank details',
      },
      restricted: {
        status: 'Needs attention',
        title: 'Payouts are on hold',
        message:
          'The payment service can’t pay this account right now. Open its page to see what it needs. Your rewards are kept until then.',
        action: 'Update bank details',
      },
      steps: {
        details: {
          title: 'Enter your details',
          message: 'Have your ID and a bank account in your own name ready.',
        },
        review: {
          title: 'Wait for the check',
          message: 'The payment service reviews what you entered.',
        },
        payout: {
          title: 'Get paid',
          message: 'Everything approved so far is sent the next Friday.',
        },
      },
    },
  },
  ja: {
    title: '報酬',
    unpaid: '承認済み・未振込',
    pending: '確認待ち',
    nextPayout: '次回の振込',
    tabs: { earnings: 'タスク別', payouts: '振込履歴' },
    approvedOn: '{{date}} 承認',
    taskCount_one: 'タスク{{count}}件',
    taskCount_other: 'タスク{{count}}件',
    earningStatus: {
      pending: '確認待ち',
      payable: '未振込',
      paid: '振込済み',
      failed: '振込エラー',
    },
    findTasks: 'タスクを探す',
    empty: {
      earnings: {
        title: '報酬はまだありません',
        message: '報告が承認されると、ここに表示されます。',
      },
      payouts: {
        title: '振込はまだありません',
        message: '承認された報酬を、毎週金曜日に振り込みます。',
      },
    },
    payout: {
      title: '振込の明細',
      amount: '振込金額',
      paidAt: '振込日',
      createdAt: '手続き開始日',
      processing: {
        status: '手続き中',
        message: '振込の結果を確認しています。お手続きは不要です。',
      },
      paid: { status: '振込済み', message: '入金まで数営業日かかる場合があります。' },
      failed: {
        status: '振込エラー',
        message: '報酬はなくなりません。次回の振込であらためてお送りします。',
      },
    },
    totals: {
      title: '月別・年別の合計',
      noteTitle: '確定申告にお使いください',
      note: '報酬額は承認日、振込額は振込日をもとに、日本時間で集計しています。',
      empty: 'タスクが承認されると、確定申告に使える合計がここに表示されます。',
      year: '{{year}}年',
      month: '月',
      earned: '報酬額',
      paid: '振込額',
      total: '合計',
      rowLabel: '{{title}}、報酬額{{earned}}、振込額{{paid}}',
    },
    account: {
      title: '振込先口座',
      prompt: '手続きが済むまで報酬をお預かりします。',
      explanation: {
        title: '毎週金曜日にお振込み',
        message: '報酬は1円から、手数料なしで振り込みます。',
      },
      privacy: '口座情報は振込サービスが管理します。\nTsuideには保存されません。',
      opensProvider: '振込サービスのページを開きます。',
      needsConnection: 'インターネットに接続してください。',
      unreachable: {
        title: '振込サービスに接続できません',
        message: '前回確認した状況を表示しています。',
      },
      none: {
        status: '未登録',
        title: '振込先口座を登録しましょう',
        message: '登録前でもタスクには応募できます。報酬は登録が済むまでお預かりします。',
        action: '口座を登録する',
      },
      pending: {
        status: '手続き中',
        title: '口座の登録が完了していません',
        message:
          '入力が途中の場合は、続きから再開できます。入力済みの場合は、振込サービスの審査をお待ちください。',
        action: '登録を続ける',
      },
      enabled: {
        status: '登録済み',
        title: '報酬を受け取れます',
        message: 'お手続きは完了しています。承認された報酬は、次回の振込でお送りします。',
        action: '登録内容を確認する',
      },
      restricted: {
        status: '要確認',
        title: '振込を保留しています',
        message:
          '現在この口座には振り込めません。振込サービスのページで、必要な手続きをご確認ください。それまで報酬はお預かりします。',
        action: '登録内容を更新する',
      },
      steps: {
        details: {
          title: '情報を入力',
          message: '本人確認書類とご本人名義の口座が必要です。',
        },
        review: { title: '審査を待つ', message: '振込サービスが入力内容を確認します。' },
        payout: {
          title: '報酬を受け取る',
          message: '承認済みの報酬を金曜日に振り込みます。',
        },
      },
    },
  },
});
