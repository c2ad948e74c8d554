import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { FormInput } from '@/components/ui/form-input';
import { Column } from '@/components/ui/layout';
import type { ProfileRequest } from '@/lib/api/generated';
import { getServerNow } from '@/lib/api/server-clock';
import { toJapanDate } from '@/lib/format/dates';

const MIN_BIRTH_DATE = '1900-01-01';
const INITIAL_BIRTH_DATE = '1990-01-01';

export function ProfileFields({ form }: { form: UseFormReturn<ProfileRequest> }) {
  const { t } = useTranslation();
  const { control } = form;
  const birthDate = useController({ control, name: 'birth_date' });
  return (
    <Column gap="xl">
      <FormInput
        control={control}
        name="full_name"
        label={t('accounts.profile.fullName')}
        placeholder={t('accounts.profile.fullNameExample')}
        helper={t('accounts.profile.fullNameHelper')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('kana_name')}
      />
      <FormInput
        control={control}
        name="kana_name"
        label={t('accounts.profile.kanaName')}
        placeholder={t('accounts.profile.kanaNameExample')}
        helper={t('accounts.profile.kanaNameHelper')}
        autoComplete="off"
      />
      <DateField
        mode="date"
        label={t('accounts.profile.birthDate')}
        placeholder={t('accounts.profile.birthDatePlaceholder')}
        value={birthDate.field.value}
        error={birthDate.fieldState.error?.message}
        initialValue={INITIAL_BIRTH_DATE}
        minimumDate={MIN_BIRTH_DATE}
        maximumDate={toJapanDate(getServerNow())}
        onChange={birthDate.field.onChange}
      />
      <FormInput
        control={control}
        name="phone"
        label={t('accounts.profile.phone')}
        placeholder="090-1234-5678"
        autoComplete="tel"
        keyboardType="phone-pad"
      />
    </Column>
  );
}
