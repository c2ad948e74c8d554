import { defineMessages } from '../define-messages';

export const taskFacts = defineMessages({
  en: {
    equipment: 'What to bring',
    equipmentLabel: 'What to bring (optional)',
    equipmentHint: 'One item a line. Workers see the list before they apply.',
    equipmentExample: 'e.g. Work gloves',
    equipmentLimit: 'List up to {{count}} items of {{length}} characters or fewer.',
    hourlyRate: 'Equals {{amount}} an hour',
    median: 'Workers took about {{duration}}',
    medianBasis: 'Median of {{reportCount}} reports · {{amount}} an hour',
    overrun: {
      title: 'This takes longer than the estimate',
      message:
        'The median of {{reportCount}} reports is {{median}}, against an estimate of {{estimate}}. Workers see this too, so review the time and reward.',
    },
  },
  ja: {
    equipment: '持ち物',
    equipmentLabel: '持ち物（任意）',
    equipmentHint: '1行に1つずつ入力します。応募前に表示されます。',
    equipmentExample: '例：軍手',
    equipmentLimit: '{{count}}個まで、各{{length}}文字以内で入力してください。',
    hourlyRate: '時給換算 {{amount}}',
    median: '実際の作業時間は約{{duration}}',
    medianBasis: '報告{{reportCount}}件の中央値・時給換算 {{amount}}',
    overrun: {
      title: '目安より時間がかかっています',
      message:
        '目安{{estimate}}に対し、報告{{reportCount}}件の中央値は{{median}}です。ワーカーにも表示されます。時間と報酬の見直しを検討してください。',
    },
  },
});
