import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { ProfileRequest } from '@/lib/api/generated';
import { useMe } from '@/lib/api/me';
import { profileSchema } from '@/lib/profile/profile-schema';

export function useProfileForm() {
  const me = useMe();
  return useForm<ProfileRequest>({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      full_name: me.full_name ?? '',
      kana_name: me.kana_name ?? '',
      birth_date: me.birth_date ?? '',
      phone: me.phone ?? '',
    },
  });
}
