import { defineMessages } from '../define-messages';

export const identityReview = defineMessages({
  en: {
    empty: { title: 'No IDs are waiting', message: 'New submissions appear here, oldest first.' },
    title: 'ID review',
    birthDate: 'Birth date',
    eraBirthDate: 'Japanese calendar',
    resubmission: 'Resubmitted. Last time’s reason:',
    photosDeleted: 'The photos have been deleted.',
    checksHeading: 'What to check',
    checks: {
      match: 'The name and birth date match the profile.',
      expiry: 'The document has not expired.',
      amendments: 'The back records no other name.',
      individualNumber: 'No photo shows the individual number.',
      machineReadableZone: 'The whole photo page is visible, with the two lines at the bottom.',
      periodOfStay: 'The period of stay has not ended.',
      workPermission:
        'Work is permitted: see 就労制限の有無 on the front, and 資格外活動許可 on the back.',
    },
    approve: 'Approve',
    approved: 'ID approved',
    rejected: 'ID rejected',
    decided: {
      approved: 'This ID has already been approved.',
      rejected: 'This ID has already been rejected.',
      superseded:
        'The worker changed their name or birth date, so this ID no longer needs a decision.',
    },
    rejection: {
      title: 'Reject this ID',
      message: 'The worker sees the reason and can submit again.',
      showsIndividualNumber: 'A photo shows the individual number',
      deletesPhotos: 'The photos are deleted at once.',
    },
    presets: {
      unreadable: {
        label: 'Unreadable',
        text: 'The photo is blurred or cut off. Please retake it with all four corners in view.',
      },
      mismatch: {
        label: 'Doesn’t match',
        text: 'The name or birth date differs from your profile. Please correct your profile and submit again.',
      },
      expired: { label: 'Expired', text: 'This document has expired. Please submit a valid one.' },
      wrongDocument: {
        label: 'Wrong document',
        text: 'The photo doesn’t show the document that you chose. Please check and submit again.',
      },
      workPermission: {
        label: 'No work permission',
        text: 'We couldn’t confirm from your residence card that you may do this work.',
      },
      individualNumber: {
        label: 'Individual number',
        text: 'A photo showed your individual number, so we deleted it. Please photograph the front only.',
      },
    },
  },
  ja: {
    empty: {
      title: '審査待ちの書類はありません',
      message: '提出された書類が、古い順に並びます。',
    },
    title: '本人確認の審査',
    birthDate: '生年月日',
    eraBirthDate: '和暦',
    resubmission: '再提出です。前回の理由：',
    photosDeleted: '写真は削除済みです。',
    checksHeading: '確認すること',
    checks: {
      match: '氏名と生年月日が登録と一致する',
      expiry: '有効期限内である',
      amendments: '裏面の備考欄に別の氏名の記載がない',
      individualNumber: '個人番号が写っていない',
      machineReadableZone: '顔写真のページが下部の2行まで写っている',
      periodOfStay: '在留期間が満了していない',
      workPermission: '就労できる（表面の「就労制限の有無」と裏面の「資格外活動許可」欄）',
    },
    approve: '承認する',
    approved: '本人確認を承認しました',
    rejected: '本人確認を非承認にしました',
    decided: {
      approved: 'この書類はすでに承認されています。',
      rejected: 'この書類はすでに非承認になっています。',
      superseded: '氏名または生年月日が変更されたため、この書類の審査は不要です。',
    },
    rejection: {
      title: '非承認の理由',
      message: '理由はワーカーに表示され、再提出できます。',
      showsIndividualNumber: '個人番号が写っている',
      deletesPhotos: '写真はただちに削除されます。',
    },
    presets: {
      unreadable: {
        label: '不鮮明',
        text: '写真が不鮮明か、一部が切れています。四隅が入るように撮り直してください。',
      },
      mismatch: {
        label: '記載の不一致',
        text: '氏名または生年月日がプロフィールと異なります。プロフィールを修正して、再提出してください。',
      },
      expired: {
        label: '期限切れ',
        text: '書類の有効期限が切れています。有効な書類を提出してください。',
      },
      wrongDocument: {
        label: '書類の誤り',
        text: '選択された書類が写っていません。ご確認のうえ、再提出してください。',
      },
      workPermission: {
        label: '就労資格なし',
        text: '在留カードから、この仕事に就ける資格を確認できませんでした。',
      },
      individualNumber: {
        label: '個人番号あり',
        text: '個人番号が写っていたため、写真を削除しました。表面のみを撮影してください。',
      },
    },
  },
});
